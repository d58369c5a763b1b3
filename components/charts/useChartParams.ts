import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';

import {
  MAX_HISTORY_DAYS,
  RANGE_PRESETS,
  validateDateRange,
  type RangePreset,
  type RangeSelection,
} from '@/domain/history/ranges';
import { METRIC_KEYS, type MetricKey } from '@/domain/metrics';
import type { EpochMs } from '@/domain/time';

const DATE_SEPARATOR = '_';

interface ChartParams {
  metric: MetricKey;
  setMetric: (metric: MetricKey) => void;
  selection: RangeSelection;
  setSelection: (selection: RangeSelection) => void;
}

/** Reads `7d` or `2027-01-01_2027-01-09`. Null for anything that is not a valid range. */
function parseRangeParam(text: string, timezone: string, now: EpochMs): RangeSelection | null {
  const preset = RANGE_PRESETS.find((kind) => kind === text);
  if (preset) return { kind: preset };

  const [startDate = '', endDate = ''] = text.split(DATE_SEPARATOR);
  const dates = { startDate, endDate };
  const error = validateDateRange(dates, { maxDayCount: MAX_HISTORY_DAYS, timezone, now });
  return error === null ? { kind: 'custom', ...dates } : null;
}

function formatRangeParam(selection: RangeSelection): string {
  if (selection.kind !== 'custom') return selection.kind;
  return selection.startDate + DATE_SEPARATOR + selection.endDate;
}

/** The metric and range are in the URL, so that a chart survives a reload and can be linked to. */
export function useChartParams(
  defaultPreset: RangePreset,
  timezone: string,
  now: EpochMs,
): ChartParams {
  const router = useRouter();
  const params = useLocalSearchParams();
  const rangeParam = String(params.range);
  const selection = useMemo(
    () => parseRangeParam(rangeParam, timezone, now) ?? { kind: defaultPreset },
    [rangeParam, timezone, now, defaultPreset],
  );
  return {
    metric: METRIC_KEYS.find((metric) => metric === params.metric) ?? METRIC_KEYS[0],
    setMetric: (metric) => router.setParams({ metric }),
    selection,
    setSelection: (newSelection) => router.setParams({ range: formatRangeParam(newSelection) }),
  };
}
