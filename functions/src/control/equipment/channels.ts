import { getEquipmentSettings } from '@/domain/control/equipmentEdits';
import type { Equipment } from '@/domain/control/types';
import { validateEquipment } from '@/domain/control/validation';

import { CallableError } from '../../core/errors';
import type { Transaction } from '../../core/transaction';
import { assertNoFieldErrors } from '../fieldErrors';
import { buildPendingCommandsQuery, listEquipment } from '../queries';

async function listOtherEquipment(
  transaction: Transaction,
  equipment: Equipment,
): Promise<Equipment[]> {
  const deviceEquipment = await listEquipment(transaction, 'deviceId', equipment.deviceId);
  return deviceEquipment.filter(({ id }) => id !== equipment.id);
}

/** The last "off" of removed equipment must not be redelivered after its successor's "on". */
async function cancelChannelCommands(
  transaction: Transaction,
  { deviceId, channel }: Equipment,
): Promise<void> {
  const commands = await transaction.queryDocuments('commands', (collection) =>
    buildPendingCommandsQuery(collection, deviceId, transaction.context.now),
  );
  for (const { id } of commands.filter((command) => command.channel === channel)) {
    transaction.updateDocument('commands', id, { status: 'expired', isCancelled: true });
  }
}

/** Assigns the device's channel to `equipment`, or refuses the call if the channel is not free. */
export async function allocateChannel(
  transaction: Transaction,
  equipment: Equipment,
): Promise<void> {
  const otherEquipment = await listOtherEquipment(transaction, equipment);
  const errors = validateEquipment(equipment, otherEquipment);
  if (errors.channel === 'channelInUse') {
    throw new CallableError(
      'channelInUse',
      `channel ${equipment.channel} of device ${equipment.deviceId} is in use`,
    );
  }
  assertNoFieldErrors(errors, getEquipmentSettings(equipment));

  await cancelChannelCommands(transaction, equipment);
  transaction.updateDocument('devices', equipment.deviceId, {
    equipmentCount: otherEquipment.length + 1,
  });
}

export async function releaseChannel(
  transaction: Transaction,
  equipment: Equipment,
): Promise<void> {
  const otherEquipment = await listOtherEquipment(transaction, equipment);
  transaction.updateDocument('devices', equipment.deviceId, {
    equipmentCount: otherEquipment.length,
  });
}
