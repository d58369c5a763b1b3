import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { areLimitsEqual } from '@/domain/alerts/limits';
import type { ThresholdSettings } from '@/domain/alerts/types';
import { getMetricCondition } from '@/domain/greenhouses/metricConditions';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { METRICS } from '@/domain/metrics';
import { describeMetricStatus, formatConditionValue } from '@/features/greenhouses/useMetricViews';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices } from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';
import { appendUnit } from '@/i18n/numberFormat';

import { RangeGauge } from './RangeGauge';

interface CurrentValueGaugeProps {
  greenhouse: Greenhouse;
  threshold: ThresholdSettings;
}

/** The value and status that the metric's tile would show if `threshold` were saved. */
export function CurrentValueGauge({ greenhouse, threshold }: CurrentValueGaugeProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const devices = getQueryData(useDevices(greenhouse.id)) ?? [];

  const { metric } = threshold;
  const condition = getMetricCondition(
    { greenhouse, devices, thresholds: [threshold] },
    metric,
    now,
  );
  const limits = condition.kind === 'live' ? condition.limits : threshold;
  const { text: status, tone } = describeMetricStatus(t, condition);

  function formatLabel(): string {
    if (condition.value === null) return status;
    const value = appendUnit(formatConditionValue(condition), METRICS[metric].unit);
    if (condition.kind === 'stale') return `${value} · ${status}`;
    const period = areLimitsEqual(limits, threshold) ? 'day' : 'night';
    return t(`thresholds.currentValue.${period}`, { value, status });
  }

  return <RangeGauge limits={limits} value={condition.value} label={formatLabel()} tone={tone} />;
}
