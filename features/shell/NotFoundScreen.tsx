import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { EntryScreen } from '@/components/navigation/EntryScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryScreen title={t('navigation.notFound.title')}>
      <EmptyState
        icon="trail-sign-outline"
        tone="neutral"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.goToDashboard'), onPress: () => router.dismissTo('/') }}
      />
    </EntryScreen>
  );
}
