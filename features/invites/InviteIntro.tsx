import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonStack } from '@/components/ButtonStack';
import { EmptyState } from '@/components/EmptyState';

export function InviteIntro(): ReactElement {
  const { t } = useTranslation();
  const params = { returnTo: usePathname() };
  return (
    <EmptyState
      icon="mail-open-outline"
      title={t('invites.intro.title')}
      message={t('invites.intro.message')}
    >
      <ButtonStack
        actions={[
          {
            label: t('auth.createAccount'),
            onPress: () => router.replace({ pathname: '/sign-up', params }),
          },
          {
            label: t('auth.signIn'),
            onPress: () => router.replace({ pathname: '/sign-in', params }),
          },
        ]}
      />
    </EmptyState>
  );
}
