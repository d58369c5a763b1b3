import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChartFootnote } from '@/components/charts/ChartFootnote';
import { ChartScreenSkeleton } from '@/components/charts/ChartScreenSkeleton';
import { DevicePicker } from '@/components/charts/DevicePicker';
import { MetricPicker } from '@/components/charts/MetricPicker';
import { RangePicker } from '@/components/charts/RangePicker';
import { useChartParams } from '@/components/charts/useChartParams';
import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { listHistoryDevices } from '@/domain/history/historyDevices';
import { MAX_HISTORY_DAYS } from '@/domain/history/ranges';
import { MINUTE_MS } from '@/domain/time';
import { getQueryData } from '@/hooks/queries/queryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useHistoryPlan } from '@/hooks/useHistory';
import { useNow } from '@/hooks/useNow';

import { EquipmentRuns } from './EquipmentRuns';
import { describeGaps } from './gapText';
import { HistoryChart, HistoryChartSkeleton } from './HistoryChart';
import { NoReadings } from './NoReadings';
import { StatisticsCard, StatisticsSkeleton } from './StatisticsCard';
import { useMetricHistory } from './useMetricHistory';

/** From iOS 26 a back swipe can start anywhere, and would intercept a rightward scrub. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function GreenhouseHistory({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { timezone } = greenhouse;
  const now = useNow(MINUTE_MS);
  const { metric, setMetric, selection, setSelection } = useChartParams('24h', timezone, now);
  const preferredDeviceIds = [useLocalSearchParams().deviceId ?? []].flat();
  const plan = useHistoryPlan(selection, timezone, now);
  const { devices, deviceId, state } = useMetricHistory({
    greenhouse,
    metric,
    preferredDeviceIds,
    plan,
    now,
  });
  const history = getQueryData(state);

  return (
    <ScreenScrollView refreshable>
      <MetricPicker value={metric} onChange={setMetric} greenhouseType={greenhouse.type} />
      <DevicePicker
        devices={listHistoryDevices(devices, metric)}
        value={deviceId}
        onChange={(id) => router.setParams({ deviceId: id })}
      />
      <Card>
        <RangePicker
          value={selection}
          onChange={setSelection}
          timezone={timezone}
          maxDayCount={MAX_HISTORY_DAYS}
        />
        <QueryFallback state={state} skeleton={<HistoryChartSkeleton />} />
        {state.status === 'ready' && history === null && (
          <NoReadings greenhouse={greenhouse} devices={devices} metric={metric} />
        )}
        {history && (
          <HistoryChart
            key={JSON.stringify(selection)}
            data={history.chartData}
            metricName={formatters.getMetricName(metric, greenhouse.type)}
          />
        )}
        <EquipmentRuns
          greenhouse={greenhouse}
          range={plan.range}
          visible={state.status === 'loading' || history !== null}
        />
      </Card>
      {state.status === 'loading' && <StatisticsSkeleton />}
      {history && (
        <>
          <StatisticsCard
            metric={metric}
            statistics={history.statistics}
            timeInRange={history.timeInRange}
          />
          <ChartFootnote
            timezone={timezone}
            resolution={plan.resolution}
            detail={describeGaps(history.gaps, { timezone, now }, t, formatters)}
            hasLimitBand={history.timeInRange !== null}
          />
        </>
      )}
    </ScreenScrollView>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <ChartScreenSkeleton>
      <HistoryChartSkeleton />
    </ChartScreenSkeleton>
  );
  return (
    <GreenhouseGuard title={t('history.title')} skeleton={skeleton} width="page">
      {(greenhouse) => (
        <PushedScreen title={t('history.title')} subtitle={greenhouse.name}>
          <Stack.Screen options={SCREEN_OPTIONS} />
          <GreenhouseHistory greenhouse={greenhouse} />
        </PushedScreen>
      )}
    </GreenhouseGuard>
  );
}
