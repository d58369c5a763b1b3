import type { ReactElement } from 'react';

import { METRICS, type MetricKey } from '@/domain/metrics';
import { formatMetricValue } from '@/i18n/numberFormat';

import { Quantity, type QuantityProps } from './Quantity';

interface MetricValueProps extends Pick<QuantityProps, 'size' | 'color' | 'animated'> {
  metric: MetricKey;
  value: number | null;
}

export function MetricValue({ metric, value, ...quantityProps }: MetricValueProps): ReactElement {
  return (
    <Quantity
      text={formatMetricValue(metric, value)}
      unit={METRICS[metric].unit}
      {...quantityProps}
    />
  );
}
