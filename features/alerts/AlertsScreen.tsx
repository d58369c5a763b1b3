import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { PillRowSkeleton } from '@/components/PillRowSkeleton';
import { combineQueryStates } from '@/hooks/queries/queryState';
import { useGreenhouses, useUnresolvedAlerts } from '@/hooks/useGreenhouseData';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AlertList } from './AlertList';
import { AlertListSkeleton } from './AlertListSkeleton';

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
          {state.status === 'loading' && <PillRowSkeleton />}
          <QueryFallback state={state} skeleton={<AlertListSkeleton />} />
        </ScreenScrollView>
      )}
    </TopLevelScreen>
  );
}
