import type { ReactElement } from 'react';

import { PushPermissionNotice } from '@/components/PushPermissionNotice';
import { getSetupStatus } from '@/domain/greenhouses/freshness';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices } from '@/hooks/useGreenhouseData';

import { MissingLimitsNotice } from './MissingLimitsNotice';
import { useGreenhousesWithoutLimitAlerts } from './useGreenhousesWithoutLimitAlerts';

/** The next step, if any, before the alerts of a greenhouse with readings can reach this user. */
export function AlertSetupNotice({ greenhouse }: { greenhouse: Greenhouse }): ReactElement | null {
  const devices = getQueryData(useDevices(greenhouse.id)) ?? [];
  const isMissingLimits = useGreenhousesWithoutLimitAlerts(greenhouse.id).length > 0;

  if (isMissingLimits) return <MissingLimitsNotice greenhouses={[greenhouse]} />;
  return getSetupStatus(devices) === null ? <PushPermissionNotice /> : null;
}
