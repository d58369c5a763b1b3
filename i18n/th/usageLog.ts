import type { usageLog as english } from '../en/usageLog';
import type { Translation } from '../translation';

export const usageLog: Translation<typeof english> = {};
