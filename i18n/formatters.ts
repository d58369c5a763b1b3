import type { TFunction } from 'i18next';

import type { GreenhouseType } from '@/domain/greenhouses/types';
import type { MetricKey } from '@/domain/metrics';
import type { Locale } from '@/domain/teams/types';

import { createDateFormatters, type DateFormatters } from './dateFormat';
import { formatAge, formatDuration, type LargestDurationUnit } from './durationFormat';

/** The formatters that depend on the language. Numbers do not: see numberFormat.ts. */
export interface Formatters extends DateFormatters {
  locale: Locale;
  /** `just now`, `1 min ago`, `3 h ago` or `2 days ago` */
  formatAge: (ageMs: number) => string;
  /** `45 s`, `12 min`, `1 h 30 min` or `2 days 4 h` */
  formatDuration: (durationMs: number, largestUnit?: LargestDurationUnit) => string;
  getMetricName: (metric: MetricKey, greenhouseType?: GreenhouseType) => string;
  getMetricNameInSentence: (metric: MetricKey, greenhouseType?: GreenhouseType) => string;
}

export function createFormatters(t: TFunction, locale: Locale): Formatters {
  return {
    ...createDateFormatters(t, locale),
    locale,
    formatAge: (ageMs) => formatAge(t, ageMs),
    formatDuration: (durationMs, largestUnit) => formatDuration(t, durationMs, largestUnit),
    getMetricName: (metric, context) => t(`metrics.names.${metric}`, { context }),
    getMetricNameInSentence: (metric, context) =>
      t(`metrics.namesInSentence.${metric}`, { context }),
  };
}
