import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

import { ButtonStack } from './ButtonStack';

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
