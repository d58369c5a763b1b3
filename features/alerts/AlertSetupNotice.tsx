import type { ReactElement } from 'react';

import type { Greenhouse } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices } from '@/hooks/useGreenhouseData';

import { MissingLimitsNotice } from './MissingLimitsNotice';
import { PushPermissionNotice } from './PushPermissionNotice';
import { useGreenhousesWithoutLimitAlerts } from './useGreenhousesWithoutLimitAlerts';

/** The next step, if any, before the alerts of a greenhouse with readings can reach this user. */
export function AlertSetupNotice({ greenhouse }: { greenhouse: Greenhouse }): ReactElement | null {
  const devices = getQueryData(useDevices(greenhouse.id)) ?? [];
  const isMissingLimits = useGreenhousesWithoutLimitAlerts(greenhouse.id).length > 0;

  if (isMissingLimits) return <MissingLimitsNotice greenhouses={[greenhouse]} />;
  return devices.some((device) => device.latestReading !== null) ? <PushPermissionNotice /> : null;
}
