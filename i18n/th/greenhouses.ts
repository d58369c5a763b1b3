import type { greenhouses as english } from '../en/greenhouses';
import type { Translation } from '../translation';

export const greenhouses: Translation<typeof english> = {};
