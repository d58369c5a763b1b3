import {
  applyEquipmentSettings,
  getEquipmentSettings,
  isRelayChanged,
  mustStopBeforeEdit,
} from '@/domain/control/equipment/equipmentEdits';
import type { Equipment, EquipmentSettings } from '@/domain/control/equipment/types';
import { evaluateUserChange } from '@/domain/control/evaluation/controlSnapshot';

import { requireDocument } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { CallableError } from '../../core/errors';
import { writeLogEntry } from '../../core/logEntries';
import { idSchema } from '../../core/schemas';
import { runTransaction, type Transaction } from '../../core/transaction';
import { storeCommand } from '../commandDocuments';
import {
  getEquipmentLogTarget,
  requireEquipmentAccess,
  requireGreenhouseDocument,
} from '../equipmentAccess';
import { loadControlSnapshot } from '../queries';
import { storeEquipmentUpdate } from '../storeEquipmentUpdate';
import { storeFinishedRun } from '../storeFinishedRun';
import { allocateChannel, releaseChannel } from './channels';
import { equipmentSettingsSchemas } from './schemas';

async function assertEditAllowed(
  transaction: Transaction,
  equipment: Equipment,
  settings: EquipmentSettings,
): Promise<void> {
  await requireGreenhouseDocument(
    transaction,
    equipment.greenhouseId,
    'devices',
    settings.deviceId,
  );
  const device = await requireDocument(transaction, 'devices', equipment.deviceId);
  if (mustStopBeforeEdit(equipment, settings, device, transaction.context.now)) {
    throw new CallableError(
      'equipmentRunning',
      `Equipment ${equipment.id} must be off before its deviceId, channel or kind changes`,
    );
  }
}

/** Returns the edited equipment, and stores what a move to another relay ends. */
async function applyEdit(
  transaction: Transaction,
  equipment: Equipment,
  settings: EquipmentSettings,
): Promise<Equipment> {
  const { now } = transaction.context;
  const edit = applyEquipmentSettings(equipment, settings, now);
  if (!isRelayChanged(equipment, settings)) return edit.equipment;

  if (edit.expiredCommand !== null) storeCommand(transaction, edit.expiredCommand);
  await storeFinishedRun(transaction, equipment, now);
  await releaseChannel(transaction, equipment);
  return allocateChannel(transaction, edit.equipment);
}

export const updateEquipment = defineCallable<'updateEquipment'>(
  { equipmentId: idSchema, ...equipmentSettingsSchemas },
  ({ equipmentId, ...settings }, context) =>
    runTransaction(context, async (transaction) => {
      const { equipment, ...access } = await requireEquipmentAccess(
        transaction,
        equipmentId,
        'manageEquipment',
      );
      await assertEditAllowed(transaction, equipment, settings);

      const editedEquipment = await applyEdit(transaction, equipment, settings);
      const snapshot = await loadControlSnapshot(transaction, access.greenhouse);
      await storeEquipmentUpdate(
        transaction,
        access.greenhouse,
        equipment,
        evaluateUserChange(editedEquipment, snapshot),
      );
      writeLogEntry(transaction, access, {
        ...getEquipmentLogTarget(editedEquipment),
        action: 'updateEquipment',
        detail: { before: getEquipmentSettings(equipment), after: settings },
      });
      return null;
    }),
);
