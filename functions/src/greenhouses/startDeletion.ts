import type { Greenhouse, PendingDeletion } from '@/domain/greenhouses/types';

import type { ServerCollectionName } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { runDeletionBatches } from './resumePendingDeletions';

async function deleteMatchingDocuments(
  transaction: Transaction,
  collectionName: ServerCollectionName,
  field: 'orgId' | 'greenhouseId',
  value: string,
): Promise<void> {
  const documents = await transaction.queryDocuments(collectionName, (collection) =>
    collection.where(field, '==', value),
  );
  for (const { id } of documents) transaction.deleteDocument(collectionName, id);
}

function addPendingDeletion(
  transaction: Transaction,
  orgId: string,
  greenhouseId: string | null,
): void {
  const { context } = transaction;
  const deletion: PendingDeletion = {
    id: transaction.createDocumentId('pendingDeletions'),
    orgId,
    greenhouseId,
    createdAt: context.now,
  };
  transaction.setDocument('pendingDeletions', deletion);
  transaction.runAfterCommit(() => runDeletionBatches(context, deletion));
}

/** Deletes the greenhouse and revokes its devices in the transaction, and its data afterwards. */
export async function startGreenhouseDeletion(
  transaction: Transaction,
  { id, orgId }: Greenhouse,
): Promise<void> {
  await deleteMatchingDocuments(transaction, 'deviceCredentials', 'greenhouseId', id);
  transaction.deleteDocument('greenhouses', id);
  addPendingDeletion(transaction, orgId, id);
}

/** Deletes the organisation and all that grants access in the transaction, and its data afterwards. */
export async function startOrganisationDeletion(
  transaction: Transaction,
  orgId: string,
): Promise<void> {
  for (const name of ['memberships', 'invites', 'greenhouses', 'deviceCredentials'] as const) {
    await deleteMatchingDocuments(transaction, name, 'orgId', orgId);
  }
  transaction.deleteDocument('organisations', orgId);
  addPendingDeletion(transaction, orgId, null);
}
