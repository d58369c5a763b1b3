import type { equipment as english } from '../en/equipment';
import type { Translation } from '../translation';

export const equipment: Translation<typeof english> = {};
