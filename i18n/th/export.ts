import type { csvExport as english } from '../en/export';
import type { Translation } from '../translation';

export const csvExport: Translation<typeof english> = {};
