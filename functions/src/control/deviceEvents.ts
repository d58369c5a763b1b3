import type { Equipment } from '@/domain/control/equipment/types';
import { createEvaluationInput } from '@/domain/control/evaluation/controlSnapshot';
import { evaluateEquipment } from '@/domain/control/evaluation/evaluateEquipment';
import { applyOfflineTimeout } from '@/domain/control/evaluation/relayReconciliation';
import { getSourceDeviceId, updateDefaultSource } from '@/domain/control/rules/ruleSources';
import type { Rule } from '@/domain/control/rules/types';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

import { requireDocument } from '../core/access';
import type { Transaction } from '../core/transaction';
import type { FreshReadingEvent } from '../deviceApi/types';
import { deleteEquipment } from './equipment/deleteEquipment';
import { listEquipment, listRules, loadControlSnapshot } from './queries';
import { detachSourceDevice } from './rules/detachSourceDevice';
import { storeEquipmentUpdate } from './storeEquipmentUpdate';

/**
 * The equipment on the device's relays, and the equipment of the rules that the device feeds. It is
 * read by ID, because a query locks more than its results: in the emulator, the whole collection.
 */
function listDependentEquipment(
  transaction: Transaction,
  device: Device,
  rules: readonly Rule[],
): Promise<Equipment[]> {
  const ruleEquipmentIds = rules
    .filter((rule) => rule.enabled && getSourceDeviceId(rule) === device.id)
    .map(({ equipmentId }) => equipmentId);
  const ids = [...new Set([...device.equipmentIds, ...ruleEquipmentIds])];
  return transaction.getExistingDocuments('equipment', ids);
}

/** Reads no other Device document, so the ingests of one greenhouse do not contend. */
export async function applyReadingToControl(
  transaction: Transaction,
  { greenhouse, previousDevice, device, reading, relayStates }: FreshReadingEvent,
): Promise<void> {
  const { now } = transaction.context;
  const [storedRules] = await Promise.all([
    listRules(transaction, 'greenhouseId', greenhouse.id),
    transaction.prefetchDocuments({ equipment: device.equipmentIds }),
  ]);
  const rules = storedRules.map((rule) => updateDefaultSource(rule, device));
  for (const rule of rules) {
    if (!storedRules.includes(rule)) transaction.setDocument('rules', rule);
  }

  const snapshot = { rules, devices: [device], timezone: greenhouse.timezone, now };
  for (const equipment of await listDependentEquipment(transaction, device, rules)) {
    const relayState =
      equipment.deviceId === device.id ? relayStates?.[equipment.channel] : undefined;
    const update = evaluateEquipment({
      // The device can return before the every-minute job has seen that it was offline.
      ...createEvaluationInput(applyOfflineTimeout(equipment, previousDevice, now), snapshot),
      relayReport: relayState && { state: relayState, sampledAt: reading.ts },
      canRetry: true,
    });
    await storeEquipmentUpdate(transaction, greenhouse, equipment, update);
  }
}

export async function applyOfflineDeviceToControl(
  transaction: Transaction,
  greenhouse: Greenhouse,
  device: Device,
): Promise<void> {
  const { now } = transaction.context;
  const rules = await listRules(transaction, 'greenhouseId', greenhouse.id);
  const snapshot = { rules, devices: [device], timezone: greenhouse.timezone, now };
  for (const equipment of await listDependentEquipment(transaction, device, rules)) {
    const input = createEvaluationInput(applyOfflineTimeout(equipment, device, now), snapshot);
    await storeEquipmentUpdate(transaction, greenhouse, equipment, evaluateEquipment(input));
  }
}

/** Deletes the device's equipment, and detaches the device from the rules of other equipment. */
export async function applyRemovedDeviceToControl(
  transaction: Transaction,
  device: Device,
): Promise<void> {
  const greenhouse = await requireDocument(transaction, 'greenhouses', device.greenhouseId);
  const snapshot = await loadControlSnapshot(transaction, greenhouse);
  for (const equipment of await listEquipment(transaction, 'greenhouseId', greenhouse.id)) {
    if (equipment.deviceId === device.id) {
      await deleteEquipment(transaction, { greenhouse }, equipment);
    } else {
      await detachSourceDevice(transaction, greenhouse, equipment, snapshot, device.id);
    }
  }
}
