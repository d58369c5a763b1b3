import { useEffect, useEffectEvent } from 'react';

import type { Locale } from '@/domain/teams/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { logError } from '@/platform/logError';

/**
 * Saves a chosen language to the User document, which sets the language of push. Opening the app in
 * another language saves nothing, so a borrowed browser does not change the push on a phone.
 */
export function useLocaleSync(): void {
  const { backend } = useServices();
  const { unsavedLocale, markLocaleSaved } = usePreferences();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();

  const handleSaved = useEffectEvent((savedLocale: Locale) => {
    if (savedLocale === unsavedLocale) markLocaleSaved();
  });
  useEffect(() => {
    if (unsavedLocale === null || userId === undefined || !isOnline) return;
    backend.updateUserPreferences(userId, { locale: unsavedLocale }).then(
      () => handleSaved(unsavedLocale),
      (error: unknown) => logError(`Saving locale ${unsavedLocale}`, error),
    );
  }, [backend, unsavedLocale, userId, isOnline]);
}
