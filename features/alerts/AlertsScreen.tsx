import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { Skeleton } from '@/components/Skeleton';
import { RADIUS } from '@/constants/theme';
import { combineQueryStates } from '@/hooks/queries/queryState';
import { useGreenhouses, useUnresolvedAlerts } from '@/hooks/useGreenhouseData';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AlertList } from './AlertList';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = combineQueryStates({
    greenhouses: useGreenhouses(),
    unresolvedAlerts: useUnresolvedAlerts(),
  });
  const isStale = !isOnline && state.status === 'ready';

  return (
    <TopLevelScreen
      title={t('navigation.alerts')}
      subtitle={isStale ? t('alerts.offline') : undefined}
    >
      {state.status === 'ready' ? (
        <AlertList {...state.data} />
      ) : (
        <ScreenScrollView width="list">
          {state.status === 'loading' && <Skeleton width={280} height={36} radius={RADIUS.pill} />}
          <QueryFallback state={state} />
        </ScreenScrollView>
      )}
    </TopLevelScreen>
  );
}
