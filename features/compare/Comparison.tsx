import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChartFootnote } from '@/components/charts/ChartFootnote';
import { MetricPicker } from '@/components/charts/MetricPicker';
import { RangePicker } from '@/components/charts/RangePicker';
import { useChartParams } from '@/components/charts/useChartParams';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { MIN_COMPARED_GREENHOUSES, selectComparedGreenhouses } from '@/domain/history/comparison';
import { MAX_HISTORY_DAYS } from '@/domain/history/ranges';
import { MINUTE_MS } from '@/domain/time';
import { getQueryData } from '@/hooks/queries/queryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useHistoryPlan } from '@/hooks/useHistory';
import { useNow } from '@/hooks/useNow';
import { SYSTEM_TIMEZONE } from '@/i18n/dateFormat';

import { CompareChart, CompareChartSkeleton } from './CompareChart';
import { DevicePickerCard } from './DevicePickerCard';
import { GreenhousePicker } from './GreenhousePicker';
import { StatisticsTable, StatisticsTableSkeleton } from './StatisticsTable';
import { useComparison } from './useComparison';
import { useListParam } from './useListParam';

/** Every line covers the same instants. Dates and times are those of the first greenhouse. */
export function Comparison({ allGreenhouses }: { allGreenhouses: Greenhouse[] }): ReactElement {
  const { t } = useTranslation();
  const { getMetricName } = useFormatters();
  const now = useNow(MINUTE_MS);
  const [requestedIds, setRequestedIds] = useListParam('greenhouseIds');
  const [preferredDeviceIds, setPreferredDeviceIds] = useListParam('deviceIds');
  const greenhouses = useMemo(
    () => selectComparedGreenhouses(allGreenhouses, requestedIds),
    [allGreenhouses, requestedIds],
  );
  const timezone = greenhouses[0]?.timezone ?? SYSTEM_TIMEZONE;
  const { metric, setMetric, selection, setSelection } = useChartParams('7d', timezone, now);
  const plan = useHistoryPlan(selection, timezone, now);
  const state = useComparison({ greenhouses, preferredDeviceIds, metric, plan, now });

  const comparison = getQueryData(state) ?? [];
  const hasReadings = comparison.some(({ statistics }) => statistics !== null);
  const hasMixedTimezones = greenhouses.some((greenhouse) => greenhouse.timezone !== timezone);
  const greenhouseType = greenhouses.every(({ type }) => type === 'soil') ? 'soil' : 'hydroponic';

  return (
    <>
      <MetricPicker value={metric} onChange={setMetric} greenhouseType={greenhouseType} />
      <Card>
        <RangePicker
          value={selection}
          onChange={setSelection}
          timezone={timezone}
          maxDayCount={MAX_HISTORY_DAYS}
        />
        <QueryFallback
          state={state}
          skeleton={<CompareChartSkeleton seriesCount={greenhouses.length} />}
        />
        {state.status === 'ready' && !hasReadings && (
          <EmptyState
            icon="analytics-outline"
            tone="primary"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        )}
        {hasReadings && (
          <CompareChart
            key={JSON.stringify(selection)}
            comparison={comparison}
            metric={metric}
            metricName={getMetricName(metric, greenhouseType)}
            plan={plan}
            timezone={timezone}
          />
        )}
      </Card>
      {state.status !== 'error' && (
        <Card>
          {state.status === 'ready' ? (
            <StatisticsTable comparison={comparison} metric={metric} />
          ) : (
            <StatisticsTableSkeleton rowCount={greenhouses.length} />
          )}
          {allGreenhouses.length > MIN_COMPARED_GREENHOUSES && (
            <>
              <Divider />
              <GreenhousePicker
                greenhouses={allGreenhouses}
                selectedIds={greenhouses.map(({ id }) => id)}
                onChange={setRequestedIds}
              />
            </>
          )}
        </Card>
      )}
      <DevicePickerCard
        comparison={comparison}
        preferredDeviceIds={preferredDeviceIds}
        onChange={setPreferredDeviceIds}
      />
      {hasReadings && (
        <ChartFootnote
          timezone={timezone}
          resolution={plan.resolution}
          detail={hasMixedTimezones ? t('compare.mixedTimezones') : null}
        />
      )}
    </>
  );
}
