import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GreenhouseType } from '@/domain/greenhouses/types';
import { METRIC_KEYS, type MetricKey } from '@/domain/metrics';
import { useFormatters } from '@/hooks/useFormatters';

import { METRIC_ICONS } from '../MetricIcon';
import { PillPicker } from '../PillPicker';

interface MetricPickerProps {
  value: MetricKey;
  onChange: (metric: MetricKey) => void;
  greenhouseType?: GreenhouseType;
}

export function MetricPicker({ value, onChange, greenhouseType }: MetricPickerProps): ReactElement {
  const { t } = useTranslation();
  const { getMetricName } = useFormatters();
  const options = METRIC_KEYS.map((metric) => ({
    value: metric,
    label: getMetricName(metric, greenhouseType),
    icon: METRIC_ICONS[metric].outline,
  }));
  return (
    <PillPicker label={t('history.metric')} options={options} value={value} onChange={onChange} />
  );
}
