import { createEvaluationInput } from '@/domain/control/controlSnapshot';
import { evaluateEquipment } from '@/domain/control/evaluateEquipment';
import { applyOfflineTimeout } from '@/domain/control/relayReconciliation';
import { getSourceDeviceId, updateDefaultSource } from '@/domain/control/ruleSources';
import type { Equipment, Rule } from '@/domain/control/types';
import type { Device } from '@/domain/devices/types';

import { requireDocument } from '../core/access';
import type { Transaction } from '../core/transaction';
import type { FreshReadingEvent } from '../deviceApi/types';
import { deleteEquipment } from './equipment/deleteEquipment';
import { listEquipment, listRules, loadControlSnapshot } from './queries';
import { detachSourceDevice } from './rules/detachSourceDevice';
import { storeEquipmentUpdate } from './storeEquipmentUpdate';

/** `equipmentList` holds the equipment on the device's relays, and that of the rules that it feeds. */
async function loadRulesAndEquipment(
  transaction: Transaction,
  device: Device,
): Promise<{ rules: Rule[]; equipmentList: Equipment[] }> {
  const [rules, ownEquipment] = await Promise.all([
    listRules(transaction, 'greenhouseId', device.greenhouseId),
    listEquipment(transaction, 'deviceId', device.id),
  ]);
  const otherEquipmentIds = rules
    .filter(
      (rule) => rule.enabled && getSourceDeviceId(updateDefaultSource(rule, device)) === device.id,
    )
    .map(({ equipmentId }) => equipmentId)
    .filter((equipmentId) => !ownEquipment.some(({ id }) => id === equipmentId));
  const otherEquipment = await Promise.all(
    [...new Set(otherEquipmentIds)].map((id) => transaction.getDocument('equipment', id)),
  );
  const equipmentList = [...ownEquipment, ...otherEquipment].filter(
    (equipment) => equipment !== null,
  );
  return { rules, equipmentList };
}

/** Reads no other Device document, so the ingests of one greenhouse do not contend. */
export async function applyReadingToControl(
  transaction: Transaction,
  { greenhouse, previousDevice, device, reading, relayStates }: FreshReadingEvent,
): Promise<void> {
  const { now } = transaction.context;
  const { rules: storedRules, equipmentList } = await loadRulesAndEquipment(transaction, device);
  const rules = storedRules.map((rule) => updateDefaultSource(rule, device));
  for (const rule of rules) {
    if (!storedRules.includes(rule)) transaction.setDocument('rules', rule);
  }

  const snapshot = { rules, devices: [device], timezone: greenhouse.timezone, now };
  for (const equipment of equipmentList) {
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
  device: Device,
): Promise<void> {
  const { now } = transaction.context;
  const { rules, equipmentList } = await loadRulesAndEquipment(transaction, device);
  if (equipmentList.length === 0) return;

  const greenhouse = await requireDocument(transaction, 'greenhouses', device.greenhouseId);
  const snapshot = { rules, devices: [device], timezone: greenhouse.timezone, now };
  for (const equipment of equipmentList) {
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
      await detachSourceDevice(transaction, { greenhouse, equipment, snapshot }, device.id);
    }
  }
}
