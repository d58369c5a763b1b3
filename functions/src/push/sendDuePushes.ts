import type { RequestContext } from '../core/context';

// PLACEHOLDER
export async function sendDuePushes(_context: RequestContext): Promise<void> {}
