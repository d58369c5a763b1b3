import { useMemo } from 'react';

import type { GreenhouseType } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import {
  useDevicesIncludingRemoved,
  useEquipment,
  useGreenhouses,
} from '@/hooks/useGreenhouseData';

export interface LogLookups {
  /** The names of devices and equipment. */
  namesById: ReadonlyMap<string, string>;
  /** An entry stores only its greenhouse's name, and the type selects the metric names. */
  greenhouseTypesByName: ReadonlyMap<string, GreenhouseType>;
}

/** Compares `entries` by value. */
function useStableMap<Value extends string>(entries: [string, Value][]): Map<string, Value> {
  const serialisedEntries = JSON.stringify(entries);
  return useMemo(() => new Map(JSON.parse(serialisedEntries)), [serialisedEntries]);
}

/** Keeps its identity when a reading updates a device, so that the rows do not render again. */
export function useLogLookups(): LogLookups {
  const devices = getQueryData(useDevicesIncludingRemoved()) ?? [];
  const equipmentList = getQueryData(useEquipment()) ?? [];
  const greenhouses = getQueryData(useGreenhouses()) ?? [];
  const namesById = useStableMap([...devices, ...equipmentList].map(({ id, name }) => [id, name]));
  const greenhouseTypesByName = useStableMap(greenhouses.map(({ name, type }) => [name, type]));
  return useMemo(() => ({ namesById, greenhouseTypesByName }), [namesById, greenhouseTypesByName]);
}
