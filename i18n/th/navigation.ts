import type { navigation as english } from '../en/navigation';
import type { Translation } from '../translation';

export const navigation: Translation<typeof english> = {};
