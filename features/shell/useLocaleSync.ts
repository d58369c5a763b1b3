import { useEffect, useEffectEvent } from 'react';

import type { Locale } from '@/domain/teams/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { logError } from '@/platform/logError';

/**
 * Saves the app's language to the User document, which sets the language of push. A change of that
 * document triggers no save: two phones with different languages would overwrite it endlessly.
 */
export function useLocaleSync(): void {
  const { backend } = useServices();
  const { locale } = usePreferences();
  const user = useUser();
  const isOnline = useIsOnline();

  const saveLocale = useEffectEvent((newLocale: Locale) => {
    if (user === null || user.locale === newLocale) return;
    backend
      .updateUserPreferences(user.id, { locale: newLocale })
      .catch((error) => logError(`Saving locale ${newLocale}`, error));
  });

  useEffect(() => {
    if (isOnline) saveLocale(locale);
  }, [locale, user?.id, isOnline]);
}
