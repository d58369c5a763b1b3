import type { ReactElement } from 'react';

import { StatusLine } from '@/components/StatusLine';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { MetricGrid } from '@/features/greenhouses/MetricGrid';
import { useMetricViews } from '@/features/greenhouses/useMetricViews';
import { getQueryData } from '@/hooks/queries/queryState';
import { useThresholds } from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';

export interface DeviceProps {
  greenhouse: Greenhouse;
  device: Device;
}

/** The values of one device, whether or not the greenhouse's tiles show that device. */
export function LatestValues({ greenhouse, device }: DeviceProps): ReactElement {
  const thresholds = getQueryData(useThresholds(greenhouse.id)) ?? [];
  const metricViews = useMetricViews({ greenhouse, devices: [device], thresholds }, useNow());
  const faultViews = metricViews.filter(({ kind }) => kind === 'fault');
  return (
    <>
      <MetricGrid metricViews={metricViews} />
      {faultViews.map(({ metric, name, status }) => (
        <StatusLine
          key={metric}
          icon={status.icon}
          text={`${name} · ${status.text}`}
          color="warning"
          compact
        />
      ))}
    </>
  );
}
