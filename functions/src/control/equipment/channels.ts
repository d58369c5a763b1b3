import { issueCommand } from '@/domain/control/commands/commands';
import { createStopRequest } from '@/domain/control/commands/switchRequests';
import { getEquipmentSettings } from '@/domain/control/equipment/equipmentEdits';
import type { Equipment } from '@/domain/control/equipment/types';
import { validateEquipment } from '@/domain/control/equipment/validateEquipment';

import { CallableError } from '../../core/errors';
import { assertNoFieldErrors } from '../../core/fieldErrors';
import type { Transaction } from '../../core/transaction';
import { storeCommand } from '../commandDocuments';
import { buildPendingCommandsQuery, listEquipment } from '../queries';

async function listOtherEquipment(
  transaction: Transaction,
  equipment: Equipment,
): Promise<Equipment[]> {
  const deviceEquipment = await listEquipment(transaction, 'deviceId', equipment.deviceId);
  return deviceEquipment.filter(({ id }) => id !== equipment.id);
}

/**
 * Removed equipment can leave a pending "off" on the channel. `equipment` reissues it as its own
 * command, so that the relay stops and a later "on" supersedes it.
 */
async function reissuePendingStop(
  transaction: Transaction,
  equipment: Equipment,
): Promise<Equipment> {
  const { now } = transaction.context;
  const commands = await transaction.queryDocuments('commands', (collection) =>
    buildPendingCommandsQuery(collection, equipment.deviceId, now),
  );
  const stopCommand = commands.find(({ channel }) => channel === equipment.channel);
  if (stopCommand === undefined) return equipment;

  transaction.updateDocument('commands', stopCommand.id, { status: 'expired', isCancelled: true });
  const update = issueCommand(
    equipment,
    { ...createStopRequest(stopCommand.cause), isRetry: false },
    now,
  );
  storeCommand(transaction, update.issuedCommand);
  return update.equipment;
}

/** Assigns the channel and returns the equipment to store, or refuses the call if it is in use. */
export async function allocateChannel(
  transaction: Transaction,
  equipment: Equipment,
): Promise<Equipment> {
  const otherEquipment = await listOtherEquipment(transaction, equipment);
  const errors = validateEquipment(equipment, otherEquipment);
  if (errors.channel === 'channelInUse') {
    throw new CallableError(
      'channelInUse',
      `channel ${equipment.channel} of device ${equipment.deviceId} is in use`,
    );
  }
  assertNoFieldErrors(errors, getEquipmentSettings(equipment));

  transaction.updateDocument('devices', equipment.deviceId, {
    equipmentIds: [...otherEquipment, equipment].map(({ id }) => id),
  });
  return reissuePendingStop(transaction, equipment);
}

export async function releaseChannel(
  transaction: Transaction,
  equipment: Equipment,
): Promise<void> {
  const otherEquipment = await listOtherEquipment(transaction, equipment);
  transaction.updateDocument('devices', equipment.deviceId, {
    equipmentIds: otherEquipment.map(({ id }) => id),
  });
}
