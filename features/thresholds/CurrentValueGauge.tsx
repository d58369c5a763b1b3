import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { areLimitsEqual, getLimitsInForce } from '@/domain/alerts/limits';
import { getMetricStatus } from '@/domain/alerts/metricStatus';
import type { Limits, ThresholdSettings } from '@/domain/alerts/types';
import { getMetricTileState } from '@/domain/devices/metricSources';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices } from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';
import { formatViolatingValue } from '@/i18n/alertText';
import { formatAge } from '@/i18n/durationFormat';
import { formatMetricValueWithUnit } from '@/i18n/numberFormat';

import { RangeGauge, type RangeGaugeProps } from './RangeGauge';

const LEVEL_TONES = {
  neutral: 'neutral',
  green: 'success',
  amber: 'warning',
  red: 'error',
} as const;

interface CurrentValueGaugeProps {
  greenhouse: Greenhouse;
  threshold: ThresholdSettings;
}

function describeFreshValue(
  t: TFunction,
  threshold: ThresholdSettings,
  limits: Limits,
  value: number,
): Pick<RangeGaugeProps, 'label' | 'tone'> {
  const { metric } = threshold;
  const status = getMetricStatus(metric, value, limits);
  const valueText =
    status.level === 'red'
      ? formatViolatingValue({ metric, value, limit: status.limit })
      : formatMetricValueWithUnit(metric, value);
  const statusKey = 'bound' in status ? (`${status.level}.${status.bound}` as const) : status.level;
  const label = t(`thresholds.gauge.${statusKey}`, { value: valueText });
  return {
    label: areLimitsEqual(limits, threshold) ? label : t('thresholds.gauge.atNight', { label }),
    tone: LEVEL_TONES[status.level],
  };
}

/** The value of the metric's tile, against the limits that `threshold` would put in force. */
export function CurrentValueGauge({ greenhouse, threshold }: CurrentValueGaugeProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const devices = getQueryData(useDevices(greenhouse.id)) ?? [];
  const tile = getMetricTileState(devices, threshold.metric, now);

  if (tile.kind !== 'value') {
    const label = t(`thresholds.gauge.${tile.kind}`);
    return <RangeGauge limits={threshold} value={null} label={label} tone="neutral" />;
  }
  const { value, ts } = tile;
  const limits = getLimitsInForce(threshold, greenhouse, ts);
  if (tile.isStale) {
    const label = `${formatMetricValueWithUnit(threshold.metric, value)} · ${formatAge(t, now - ts)}`;
    return <RangeGauge limits={limits} value={value} label={label} tone="neutral" />;
  }
  return (
    <RangeGauge
      limits={limits}
      value={value}
      {...describeFreshValue(t, threshold, limits, value)}
    />
  );
}
