import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { useSignOut } from '@/hooks/useSignOut';

/** The buttons of a screen whose invite cannot be accepted. */
export function useExitActions(): Record<'continueAction' | 'switchAccountAction', ButtonProps> {
  const { t } = useTranslation();
  const { signOut } = useSignOut();
  return {
    continueAction: { label: t('invites.continue'), onPress: () => router.dismissTo('/') },
    switchAccountAction: { label: t('auth.useAnotherAccount'), onPress: signOut },
  };
}
