import { listGreenhousesWithoutLimitAlerts } from '@/domain/alerts/alertCoverage';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { combineQueryStates } from '@/hooks/queries/queryState';
import { useDevices, useGreenhouses, useThresholds } from '@/hooks/useGreenhouseData';

/** Checks one greenhouse or, without `greenhouseId`, all. Empty until the data has loaded. */
export function useGreenhousesWithoutLimitAlerts(greenhouseId?: string): Greenhouse[] {
  const state = combineQueryStates({
    greenhouses: useGreenhouses(),
    devices: useDevices(greenhouseId),
    thresholds: useThresholds(greenhouseId),
  });
  if (state.status !== 'ready') return [];

  const { greenhouses, devices, thresholds } = state.data;
  return listGreenhousesWithoutLimitAlerts(greenhouses, devices, thresholds);
}
