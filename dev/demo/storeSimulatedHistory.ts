import type { Firestore } from 'firebase-admin/firestore';

import {
  appendRun,
  getRunsDocumentId,
  splitRunByMonth,
} from '@/domain/control/equipment/equipmentRuns';
import type { Equipment, EquipmentRunsDocument } from '@/domain/control/equipment/types';
import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/types';
import { getCollection } from '@/functions/src/core/collections';

import { storeHistory } from '../emulators/storeHistory';
import { DEMO_TIMEZONE } from './scenarios';
import type { SeededGreenhouse } from './setUpGreenhouse';
import { listFinishedRuns } from './simulateHistory';
import type { DeviceScenario, HistorySample } from './types';

export function listDeviceReadings(
  { metrics }: DeviceScenario,
  samples: HistorySample[],
): Reading[] {
  const absentMetrics = SENSOR_METRIC_KEYS.filter((metric) => !metrics.includes(metric));
  const nullValues = Object.fromEntries(absentMetrics.map((metric) => [metric, null]));
  return samples
    .filter(({ isOnline }) => isOnline)
    .map(({ reading }) => ({ ...reading, ...nullValues }));
}

export function buildRunsDocuments(
  equipment: Pick<Equipment, 'id' | 'orgId' | 'greenhouseId' | 'kind'>[],
  samples: HistorySample[],
): EquipmentRunsDocument[] {
  const documentsById = new Map<string, EquipmentRunsDocument>();
  for (const owner of equipment) {
    for (const run of listFinishedRuns(samples, owner.kind).flatMap(splitRunByMonth)) {
      const documentId = getRunsDocumentId(owner.id, run);
      documentsById.set(documentId, appendRun(owner, documentsById.get(documentId) ?? null, run));
    }
  }
  return [...documentsById.values()];
}

/** Replaces the sparse readings and runs that the replay stored with the complete history. */
export async function storeSimulatedHistory(
  firestore: Firestore,
  greenhouse: SeededGreenhouse,
  samples: HistorySample[],
): Promise<void> {
  const { orgId, greenhouseId } = greenhouse;
  for (const device of greenhouse.devices) {
    const scope = { orgId, greenhouseId, deviceId: device.deviceId };
    await storeHistory(firestore, scope, listDeviceReadings(device, samples), DEMO_TIMEZONE);
  }
  const equipment = greenhouse.equipment.map(({ equipmentId, kind }) => ({
    id: equipmentId,
    orgId,
    greenhouseId,
    kind,
  }));
  const batch = firestore.batch();
  for (const document of buildRunsDocuments(equipment, samples)) {
    batch.set(getCollection(firestore, 'equipmentRuns').doc(document.id), document);
  }
  await batch.commit();
}
