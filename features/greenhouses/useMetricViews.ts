import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import type { ColorName, Tone } from '@/constants/theme';
import { getViolationDecimals } from '@/domain/alerts/metricStatus';
import type { Limits } from '@/domain/alerts/types';
import {
  listMetricConditions,
  type MetricCondition,
  type MetricConditionInput,
} from '@/domain/greenhouses/metricConditions';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { METRICS } from '@/domain/metrics';
import type { EpochMs } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { formatAge } from '@/i18n/durationFormat';
import {
  appendUnit,
  formatLimitWithUnit,
  formatMetricValue,
  formatNumber,
} from '@/i18n/numberFormat';

interface StatusView {
  text: string;
  tone: Tone;
  icon: IconName;
  valueColor?: ColorName;
}

/** What a tile or a Dashboard cell shows for one metric. */
export interface MetricView extends Pick<MetricCondition, 'kind' | 'metric' | 'deviceId'> {
  name: string;
  valueText: string;
  unit: string;
  status: StatusView;
  accessibleName: string;
}

function countDecimals(value: number): number {
  return formatNumber(value).split('.')[1]?.length ?? 0;
}

function describeRange(t: TFunction, { min, max }: Limits): string {
  if (min === null || max === null) return t('greenhouses.metricStatus.inRange');
  const decimals = Math.max(countDecimals(min), countDecimals(max));
  // A range dash is hard to tell from a minus sign.
  return t(`greenhouses.metricStatus.${min < 0 ? 'inRangeFromNegative' : 'inRangeBetween'}`, {
    min: formatNumber(min, decimals),
    max: formatNumber(max, decimals),
  });
}

function describeLiveStatus(
  t: TFunction,
  { metric, limits, status }: Extract<MetricCondition, { kind: 'live' }>,
): StatusView {
  switch (status.level) {
    case 'neutral':
      return { text: t('greenhouses.metricStatus.noLimits'), tone: 'primary', icon: 'pulse' };
    case 'green':
      return { text: describeRange(t, limits), tone: 'success', icon: 'checkmark-circle' };
    case 'amber': {
      const limit = formatNumber(status.limit);
      const text = t(`greenhouses.metricStatus.amber.${status.bound}`, { limit });
      return { text, tone: 'warning', icon: 'warning', valueColor: 'warning' };
    }
    case 'red': {
      const limit = formatLimitWithUnit(metric, status.limit);
      const text = t(`greenhouses.metricStatus.red.${status.bound}`, { limit });
      const icon = status.bound === 'high' ? 'arrow-up-circle' : 'arrow-down-circle';
      return { text, tone: 'error', icon, valueColor: 'error' };
    }
  }
}

export function describeMetricStatus(t: TFunction, condition: MetricCondition): StatusView {
  const greyStyle = { tone: 'neutral', valueColor: 'textSecondary' } as const;
  switch (condition.kind) {
    case 'live':
      return describeLiveStatus(t, condition);
    case 'stale':
      return { ...greyStyle, text: formatAge(t, condition.ageMs), icon: 'cloud-offline' };
    case 'noSensor':
      return { ...greyStyle, text: t('greenhouses.metricStatus.noSensor'), icon: 'remove-circle' };
    case 'fault': {
      const { reason, receivedValue } = condition.fault;
      const value = receivedValue === null ? '' : formatNumber(receivedValue);
      const text = t(`greenhouses.metricStatus.fault.${reason}`, { value });
      return { text, tone: 'warning', icon: 'alert-circle', valueColor: 'textSecondary' };
    }
  }
}

/** A value just past its limit gets more decimals, so that it never reads as equal to the limit. */
export function formatConditionValue(condition: MetricCondition): string {
  if (condition.kind !== 'live' || condition.status.level !== 'red') {
    return formatMetricValue(condition.metric, condition.value);
  }
  const { metric, value, status } = condition;
  return formatNumber(value, getViolationDecimals(metric, value, status.limit));
}

export function useMetricViews(
  input: MetricConditionInput & { greenhouse: Greenhouse },
  now: EpochMs,
): MetricView[] {
  const { t } = useTranslation();
  const { getMetricName } = useFormatters();
  return listMetricConditions(input, now).map((condition) => {
    const { kind, metric, deviceId } = condition;
    const { unit } = METRICS[metric];
    const name = getMetricName(metric, input.greenhouse.type);
    const valueText = formatConditionValue(condition);
    const status = describeMetricStatus(t, condition);
    const label = condition.value === null ? name : `${name} ${appendUnit(valueText, unit)}`;
    const accessibleName = `${label}, ${status.text}`;
    return { kind, metric, deviceId, name, valueText, unit, status, accessibleName };
  });
}
