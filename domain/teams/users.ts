import { MAX_NAME_LENGTH } from '../names';
import { normaliseEmail } from './emails';
import type { InitialProfile, Locale, User } from './types';

const DEFAULT_LOCALE: Locale = 'en';

function getDefaultDisplayName(email: string): string {
  return email.slice(0, email.lastIndexOf('@')).slice(0, MAX_NAME_LENGTH);
}

export function createUser(id: string, email: string, profile: InitialProfile): User {
  const address = normaliseEmail(email);
  return {
    id,
    email: address,
    displayName: profile.displayName ?? getDefaultDisplayName(address),
    locale: profile.locale ?? DEFAULT_LOCALE,
    notificationsEnabled: true,
    pushTokens: [],
  };
}
