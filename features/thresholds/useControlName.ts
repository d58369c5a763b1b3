import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import type { MetricSectionProps } from './formOptions';

/** Every card has the same visible labels, so an accessible name starts with the metric. */
export function useControlName({
  metric,
  greenhouse,
}: MetricSectionProps): (label: string) => string {
  const { t } = useTranslation();
  const { getMetricName } = useFormatters();
  return (label) =>
    t('thresholds.controlName', { metric: getMetricName(metric, greenhouse.type), label });
}
