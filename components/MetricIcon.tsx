import type { ReactElement } from 'react';

import type { MetricKey } from '@/domain/metrics';

import { Icon, type IconName, type IconProps } from './Icon';

export const METRIC_ICONS: Record<MetricKey, Record<'outline' | 'filled', IconName>> = {
  airTempC: { outline: 'thermometer-outline', filled: 'thermometer' },
  airHumidityPct: { outline: 'water-outline', filled: 'water' },
  lightLux: { outline: 'sunny-outline', filled: 'sunny' },
  soilMoisturePct: { outline: 'leaf-outline', filled: 'leaf' },
  soilPh: { outline: 'flask-outline', filled: 'flask' },
  soilEcMsCm: { outline: 'flash-outline', filled: 'flash' },
  vpdKpa: { outline: 'speedometer-outline', filled: 'speedometer' },
};

interface MetricIconProps extends Omit<IconProps, 'name'> {
  metric: MetricKey;
}

export function MetricIcon({ metric, ...iconProps }: MetricIconProps): ReactElement {
  return (
    <Icon name={METRIC_ICONS[metric].outline} size={14} color="textSecondary" {...iconProps} />
  );
}
