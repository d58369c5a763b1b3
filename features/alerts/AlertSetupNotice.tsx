import type { ReactElement } from 'react';

import { PushPermissionNotice } from '@/components/PushPermissionNotice';
import type { Greenhouse } from '@/domain/greenhouses/types';

import { MissingLimitsNotice } from './MissingLimitsNotice';
import { useGreenhousesWithoutLimitAlerts } from './useGreenhousesWithoutLimitAlerts';

/** The next step, if any, before the alerts of a greenhouse with readings can reach this user. */
export function AlertSetupNotice({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const isMissingLimits = useGreenhousesWithoutLimitAlerts(greenhouse.id).length > 0;
  if (isMissingLimits) return <MissingLimitsNotice greenhouses={[greenhouse]} />;
  return <PushPermissionNotice />;
}
