import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorState } from '@/components/navigation/QueryErrorState';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonList } from '@/components/SkeletonList';
import { RADIUS } from '@/constants/theme';
import { combineQueryStates } from '@/hooks/queries/queryState';
import { useGreenhouses, useUnresolvedAlerts } from '@/hooks/useGreenhouseData';

import { AlertList } from './AlertList';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const state = combineQueryStates({
    greenhouses: useGreenhouses(),
    unresolvedAlerts: useUnresolvedAlerts(),
  });

  return (
    <TopLevelScreen title={t('navigation.alerts')}>
      {state.status === 'ready' && <AlertList {...state.data} />}
      {state.status === 'loading' && (
        <ScreenScrollView width="list">
          <Skeleton width={280} height={36} radius={RADIUS.pill} />
          <SkeletonList />
        </ScreenScrollView>
      )}
      {state.status === 'error' && (
        <ScreenScrollView width="list">
          <QueryErrorState reason={state.reason} />
        </ScreenScrollView>
      )}
    </TopLevelScreen>
  );
}
