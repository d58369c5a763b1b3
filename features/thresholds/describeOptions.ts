import type { TFunction } from 'i18next';

import type { Limits, ThresholdSettings } from '@/domain/alerts/types';
import type { MetricKey } from '@/domain/metrics';
import { MINUTE_MS } from '@/domain/time';
import { formatDuration } from '@/i18n/durationFormat';
import { formatLimitWithUnit, formatNumber } from '@/i18n/numberFormat';

function describeNightLimits(t: TFunction, metric: MetricKey, { min, max }: Limits): string {
  if (max === null) {
    return min === null
      ? t('thresholds.options.noNightLimits')
      : t('thresholds.options.nightMin', { min: formatLimitWithUnit(metric, min) });
  }
  const maxText = formatLimitWithUnit(metric, max);
  return min === null
    ? t('thresholds.options.nightMax', { max: maxText })
    : t('thresholds.options.nightRange', { min: formatNumber(min), max: maxText });
}

/** Summarises the night limits and the delay, so that neither applies unseen. */
export function describeOptions(
  t: TFunction,
  { metric, nightLimits, delayMin }: ThresholdSettings,
): string {
  const phrases: string[] = [];
  if (nightLimits !== null) phrases.push(describeNightLimits(t, metric, nightLimits));
  if (delayMin !== null && delayMin > 0) {
    const duration = formatDuration(t, delayMin * MINUTE_MS);
    phrases.push(t('thresholds.options.delay', { duration }));
  }
  return phrases.length === 0 ? t('thresholds.options.title') : phrases.join(' · ');
}
