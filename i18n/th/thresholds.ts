import type { thresholds as english } from '../en/thresholds';
import type { Translation } from '../translation';

export const thresholds: Translation<typeof english> = {};
