import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';

import { PushedScreen } from './PushedScreen';
import { ScreenScrollView } from './ScreenBody';

interface UnavailableScreenProps {
  screenTitle: string;
  icon: IconName;
  title: string;
  message: string;
  /** Where the button leads. Defaults to the Dashboard. */
  destination?: { label: string; path: string };
}

/** Replaces a screen that the member may not open or whose subject no longer exists. */
export function UnavailableScreen({
  screenTitle,
  destination,
  ...content
}: UnavailableScreenProps): ReactElement {
  const { t } = useTranslation();
  const { label, path } = destination ?? { label: t('navigation.goToDashboard'), path: '/' };
  return (
    <PushedScreen title={screenTitle}>
      <ScreenScrollView width="form">
        <EmptyState
          {...content}
          tone="neutral"
          action={{ label, onPress: () => router.dismissTo(path) }}
        />
      </ScreenScrollView>
    </PushedScreen>
  );
}
