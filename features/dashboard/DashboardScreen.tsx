import { useFocusEffect } from 'expo-router';
import type { TFunction } from 'i18next';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { GridCell } from '@/components/CardGrid';
import { QueryErrorState } from '@/components/navigation/QueryErrorState';
import { ScreenList } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { needsAttention, type GreenhouseStatus } from '@/domain/greenhouses/greenhouseStatus';
import { ScreenPreloader } from '@/features/shell/deferredScreens/ScreenPreloader';
import { combineQueryStates, getQueryData, type QueryState } from '@/hooks/queries/queryState';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { useGreenhouseStatuses } from '@/hooks/useGreenhouseStatuses';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshQueries } from '@/hooks/useLiveQuery';

import { DashboardShortcuts } from './DashboardShortcuts';
import { DashboardSkeleton } from './DashboardSkeleton';
import { GreenhouseCard } from './GreenhouseCard';
import { NoGreenhouses } from './NoGreenhouses';

/** Listeners deliver each reading at once. The refresh recovers a connection that has stalled. */
function usePeriodicRefresh(): void {
  const refreshQueries = useRefreshQueries();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(refreshQueries, READING_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refreshQueries]),
  );
}

function describeStatuses(t: TFunction, statuses: GreenhouseStatus[]): string {
  const attentionCount = statuses.filter(needsAttention).length;
  if (attentionCount > 0) {
    return statuses.length === 1
      ? t('dashboard.singleAttention')
      : t('dashboard.attention', { count: attentionCount, total: statuses.length });
  }
  // Readings without limits are unchecked, so they are not reported as normal.
  const noLimitsCount = statuses.filter((status) => status === 'noLimits').length;
  if (noLimitsCount > 0) return t('dashboard.noLimits', { count: noLimitsCount });
  return t('dashboard.noAttention');
}

function EmptyListContent({ state }: { state: QueryState<unknown> }): ReactElement {
  if (state.status === 'loading') return <DashboardSkeleton />;
  return state.status === 'error' ? <QueryErrorState reason={state.reason} /> : <NoGreenhouses />;
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const columnCount = useColumnCount();
  const state = combineQueryStates({
    greenhouses: useGreenhouses(),
    statuses: useGreenhouseStatuses(),
  });
  const greenhouses = getQueryData(state)?.greenhouses ?? [];
  const hasShortcuts = isOnline && (state.status === 'loading' || greenhouses.length > 0);
  usePeriodicRefresh();

  function getSubtitle(): string | undefined {
    if (state.status === 'loading') return t('common.loading');
    if (state.status === 'error' || greenhouses.length === 0) return undefined;
    if (!isOnline) return t('dashboard.offline');
    return describeStatuses(t, [...state.data.statuses.values()]);
  }

  return (
    <TopLevelScreen
      title={t('navigation.greenhouses')}
      subtitle={getSubtitle()}
      shortcuts={hasShortcuts && <DashboardShortcuts />}
    >
      <ScreenList
        key={columnCount}
        testID="greenhouse-list"
        refreshable
        data={greenhouses}
        numColumns={columnCount}
        initialNumToRender={5}
        windowSize={7}
        renderItem={({ item, index }) => (
          <GridCell index={index} columnCount={columnCount}>
            <GreenhouseCard greenhouse={item} />
          </GridCell>
        )}
        ListEmptyComponent={<EmptyListContent state={state} />}
      />
      {Platform.OS === 'web' && state.status !== 'loading' && <ScreenPreloader />}
    </TopLevelScreen>
  );
}
