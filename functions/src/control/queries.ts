import type { Query } from 'firebase-admin/firestore';

import { COMMAND_TIMEOUT_MS, PENDING_COMMAND_STATUSES } from '@/domain/control/commands/commands';
import type { Command } from '@/domain/control/commands/types';
import type { Equipment } from '@/domain/control/equipment/types';
import type { ControlSnapshot } from '@/domain/control/evaluation/controlSnapshot';
import type { Rule } from '@/domain/control/rules/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { EpochMs } from '@/domain/time';

import type { Transaction } from '../core/transaction';
import { buildActiveDevicesQuery } from '../devices/queries';

export function listRules(
  transaction: Transaction,
  field: 'greenhouseId' | 'equipmentId',
  id: string,
): Promise<Rule[]> {
  return transaction.queryDocuments('rules', (collection) => collection.where(field, '==', id));
}

export function listEquipment(
  transaction: Transaction,
  field: 'greenhouseId' | 'deviceId',
  id: string,
): Promise<Equipment[]> {
  return transaction.queryDocuments('equipment', (collection) => collection.where(field, '==', id));
}

/** Locks every device of the greenhouse against its ingest, so only a user's change may call it. */
export async function loadControlSnapshot(
  transaction: Transaction,
  greenhouse: Greenhouse,
): Promise<ControlSnapshot> {
  const [rules, devices] = await Promise.all([
    listRules(transaction, 'greenhouseId', greenhouse.id),
    transaction.queryDocuments('devices', (collection) =>
      buildActiveDevicesQuery(collection, greenhouse.id),
    ),
  ]);
  return { rules, devices, timezone: greenhouse.timezone, now: transaction.context.now };
}

/** A device's pending commands that are not overdue, oldest first. */
export function buildPendingCommandsQuery(
  commands: Query<Command>,
  deviceId: string,
  now: EpochMs,
): Query<Command> {
  return commands
    .where('deviceId', '==', deviceId)
    .where('status', 'in', PENDING_COMMAND_STATUSES)
    .where('createdAt', '>', now - COMMAND_TIMEOUT_MS)
    .orderBy('createdAt');
}
