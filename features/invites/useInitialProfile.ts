import { validateName } from '@/domain/names';
import type { InitialProfile } from '@/domain/teams/types';
import { usePreferences } from '@/hooks/usePreferences';
import { useSession } from '@/hooks/useSession';

/** Omits an invalid name, for which the server substitutes the local part of the address. */
export function useInitialProfile(): InitialProfile {
  const { locale } = usePreferences();
  const displayName = useSession().account?.displayName ?? '';
  return validateName(displayName) === null ? { displayName, locale } : { locale };
}
