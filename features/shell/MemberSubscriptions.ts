import { router } from 'expo-router';
import { useEffect } from 'react';

import { getGreenhousePath } from '@/constants/paths';
import {
  useDevices,
  useEquipment,
  useGreenhouses,
  useThresholds,
  useUnresolvedAlerts,
} from '@/hooks/useGreenhouseData';
import { useServices } from '@/hooks/useServices';

import { useOrganisationParam } from './useOrganisationParam';

/** The subscriptions that last as long as a member is signed in, whichever screen is open. */
export function MemberSubscriptions(): null {
  const { pushGateway } = useServices();
  useOrganisationParam();

  // These listeners keep the offline copy complete.
  useGreenhouses();
  useDevices();
  useThresholds();
  useEquipment();
  useUnresolvedAlerts();

  useEffect(
    () =>
      pushGateway.subscribeToTaps(({ greenhouseId }) => {
        if (greenhouseId !== null) router.navigate(getGreenhousePath(greenhouseId));
      }),
    [pushGateway],
  );

  return null;
}
