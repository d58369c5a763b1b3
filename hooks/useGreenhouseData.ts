import { useCallback, useMemo } from 'react';

import type { Alert, Threshold } from '@/domain/alerts/types';
import type { CollectionDocuments } from '@/domain/collections';
import type { Equipment } from '@/domain/control/equipment/types';
import { listActiveDevices } from '@/domain/devices/metricSources';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { sortByCreationTime } from '@/domain/sortByCreationTime';
import { buildThresholdQueries, buildUnresolvedAlertQueries } from '@/firebase/alerts';
import { buildDeviceQueries } from '@/firebase/devices';
import { sortDocuments } from '@/firebase/documentOrder';
import type { DocumentQuery } from '@/firebase/documentQuery';
import { buildEquipmentQueries } from '@/firebase/equipment';
import { buildGreenhouseQueries } from '@/firebase/greenhouses';
import type { MemberScope } from '@/firebase/memberQueries';

import type { DocumentSelector } from './queries/createQueryObserver';
import type { QueryState } from './queries/queryState';
import { useLiveQuery } from './useLiveQuery';
import { useMembership } from './useSession';

// Each hook listens to every greenhouse that the member may see, and filters by `greenhouseId` on
// the phone. A greenhouse therefore opens with no new read, and offline even if it never was opened.

function sortNewestFirst(alerts: Alert[]): Alert[] {
  return sortDocuments<'alerts'>(alerts, ['openedAt', 'desc']);
}

function useGreenhouseDocuments<Name extends 'devices' | 'thresholds' | 'equipment' | 'alerts'>(
  buildQueries: (member: MemberScope) => DocumentQuery<Name>[],
  greenhouseId: string | undefined,
  selectDocuments?: DocumentSelector<CollectionDocuments[Name]>,
): QueryState<CollectionDocuments[Name][]> {
  const selectGreenhouseDocuments = useCallback(
    (allDocuments: CollectionDocuments[Name][]) => {
      const documents = allDocuments.filter(
        (document) => greenhouseId === undefined || document.greenhouseId === greenhouseId,
      );
      return selectDocuments?.(documents) ?? documents;
    },
    [greenhouseId, selectDocuments],
  );
  return useLiveQuery(buildQueries(useMembership()), selectGreenhouseDocuments);
}

export function useGreenhouses(): QueryState<Greenhouse[]> {
  return useLiveQuery(buildGreenhouseQueries(useMembership()), sortByCreationTime);
}

/** `data` is null when the greenhouse was deleted or the member may not see it. */
export function useGreenhouse(greenhouseId: string): QueryState<Greenhouse | null> {
  const state = useGreenhouses();
  return useMemo(() => {
    if (state.status !== 'ready') return state;
    return { status: 'ready', data: state.data.find(({ id }) => id === greenhouseId) ?? null };
  }, [state, greenhouseId]);
}

export function useDevices(greenhouseId?: string): QueryState<Device[]> {
  return useGreenhouseDocuments(buildDeviceQueries, greenhouseId, listActiveDevices);
}

/** For history, which outlives a removed device. */
export function useDevicesIncludingRemoved(greenhouseId?: string): QueryState<Device[]> {
  return useGreenhouseDocuments(buildDeviceQueries, greenhouseId, sortByCreationTime);
}

export function useThresholds(greenhouseId?: string): QueryState<Threshold[]> {
  return useGreenhouseDocuments(buildThresholdQueries, greenhouseId);
}

export function useEquipment(greenhouseId?: string): QueryState<Equipment[]> {
  return useGreenhouseDocuments(buildEquipmentQueries, greenhouseId, sortByCreationTime);
}

/** Open and acknowledged alerts. */
export function useUnresolvedAlerts(greenhouseId?: string): QueryState<Alert[]> {
  return useGreenhouseDocuments(buildUnresolvedAlertQueries, greenhouseId, sortNewestFirst);
}

/** The number of alerts that nobody has acknowledged. */
export function useOpenAlertCount(): number {
  const state = useUnresolvedAlerts();
  return state.status === 'ready' ? state.data.filter(({ status }) => status === 'open').length : 0;
}
