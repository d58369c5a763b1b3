import { Timestamp } from 'firebase-admin/firestore';

import type { Command } from '@/domain/control/commands/types';
import { DAY_MS } from '@/domain/time';

import type { Transaction } from '../core/transaction';

/** The usage log and `equipmentRuns` keep the history for longer. */
const COMMAND_RETENTION_MS = 90 * DAY_MS;

export function storeCommand(transaction: Transaction, command: Command): void {
  const document = {
    ...command,
    deleteAt: Timestamp.fromMillis(command.createdAt + COMMAND_RETENTION_MS),
  };
  transaction.setDocument('commands', document);
}

/** Omits `deleteAt`, which must not reach the copies of the command in the Equipment document. */
export async function loadCommand(transaction: Transaction, id: string): Promise<Command | null> {
  const document = await transaction.getDocument('commands', id);
  if (document === null) return null;

  const { deleteAt, ...command }: Command & { deleteAt?: Timestamp } = document;
  return command;
}
