import { isDeepStrictEqual } from 'node:util';

import { isEquipmentFault } from '@/domain/control/commands/commandResults';
import { isCommandUnsuccessful, type EquipmentUpdate } from '@/domain/control/commands/commands';
import type { Command } from '@/domain/control/commands/types';
import type { Equipment } from '@/domain/control/equipment/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

import { openEquipmentFaultAlert } from '../alerts/equipmentFaultAlerts';
import { writeLogEntry } from '../core/logEntries';
import type { Transaction } from '../core/transaction';
import { storeCommand } from './commandDocuments';
import { getEquipmentLogTarget } from './equipmentAccess';

/** Opens an `equipmentFault` alert if the outcome of `command` calls for one. */
export async function reportEquipmentFault(
  transaction: Transaction,
  equipment: Equipment,
  command: Command,
): Promise<void> {
  if (!isCommandUnsuccessful(command)) return;
  const device = await transaction.getDocument('devices', command.deviceId);
  if (device !== null && isEquipmentFault(command, device, transaction.context.now)) {
    await openEquipmentFaultAlert(transaction, device, equipment, command.action);
  }
}

function recordAutomaticSwitch(
  transaction: Transaction,
  greenhouse: Greenhouse,
  equipment: Equipment,
  { action, cause }: Command,
): void {
  writeLogEntry(
    transaction,
    { greenhouse },
    {
      ...getEquipmentLogTarget(equipment),
      action: 'switchAutomatically',
      detail: { action, cause },
    },
  );
  if (cause.kind === 'ruleTriggered') {
    transaction.updateDocument('rules', cause.ruleId, { lastFiredAt: transaction.context.now });
  }
}

/** Writes what differs from `storedEquipment`, so an evaluation without a change writes nothing. */
export async function storeEquipmentUpdate(
  transaction: Transaction,
  greenhouse: Greenhouse,
  storedEquipment: Equipment,
  { equipment, expiredCommand, issuedCommand }: EquipmentUpdate,
): Promise<void> {
  if (!isDeepStrictEqual(equipment, storedEquipment)) {
    transaction.setDocument('equipment', equipment);
  }
  if (expiredCommand !== null) {
    storeCommand(transaction, expiredCommand);
    await reportEquipmentFault(transaction, equipment, expiredCommand);
  }
  if (issuedCommand !== null) {
    storeCommand(transaction, issuedCommand);
    if (issuedCommand.source !== 'user' && !issuedCommand.isRetry) {
      recordAutomaticSwitch(transaction, greenhouse, equipment, issuedCommand);
    }
  }
}
