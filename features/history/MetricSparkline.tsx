import { memo, type ReactElement } from 'react';

import { Sparkline } from '@/components/charts/Sparkline';
import { TONES, type Tone } from '@/constants/theme';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { buildSeries } from '@/domain/history/series';
import { METRICS, type MetricKey } from '@/domain/metrics';
import { MINUTE_MS } from '@/domain/time';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDeviceHistory, useHistoryPlan } from '@/hooks/useHistory';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';

export const SPARKLINE_RANGE = { kind: '24h' } as const;

/** In units of the metric's last displayed digit. */
const MIN_VALUE_STEP_COUNT = 10;

interface MetricSparklineProps {
  greenhouse: Greenhouse;
  /** Null draws only the baseline. */
  deviceId: string | null;
  metric: MetricKey;
  tone: Tone;
}

/** The last 24 hours. The sparklines of one device share one listener. */
export const MetricSparkline = memo(function MetricSparkline({
  greenhouse,
  deviceId,
  metric,
  tone,
}: MetricSparklineProps): ReactElement {
  const { colors } = useTheme();
  const plan = useHistoryPlan(SPARKLINE_RANGE, greenhouse.timezone, useNow(MINUTE_MS));
  const history = getQueryData(useDeviceHistory(greenhouse, deviceId, plan));
  return (
    <Sparkline
      series={history && buildSeries(history, metric)}
      minValueSpan={MIN_VALUE_STEP_COUNT / 10 ** METRICS[metric].displayDecimals}
      color={colors[TONES[tone].content]}
    />
  );
});
