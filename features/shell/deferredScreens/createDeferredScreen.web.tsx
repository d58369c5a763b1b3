import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';

import type { DeferredScreenName } from './screens';
import { useScreensModule } from './useScreensModule';

function DownloadErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t('common.appName')}>
      <ScreenScrollView width="form">
        <ErrorState message={t('navigation.downloadFailed')} onRetry={onRetry} />
      </ScreenScrollView>
    </PushedScreen>
  );
}

export function createDeferredScreen(screenName: DeferredScreenName): ComponentType {
  return function DeferredScreen(): ReactElement {
    const state = useScreensModule();
    if (state.status === 'loading') return <LoadingScreen />;
    if (state.status === 'error') return <DownloadErrorScreen onRetry={state.retry} />;
    const Screen = state.module.DEFERRED_SCREENS[screenName];
    return <Screen />;
  };
}
