import { requireGreenhouseAccess } from '../core/access';
import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction, type Transaction } from '../core/transaction';
import { startGreenhouseDeletion } from './startDeletion';

/** An empty `greenhouseIds` means every greenhouse, so a list keeps its last ID even if deleted. */
async function removeFromAccessLists(
  transaction: Transaction,
  collectionName: 'memberships' | 'invites',
  greenhouseId: string,
): Promise<void> {
  const documents = await transaction.queryDocuments(collectionName, (collection) =>
    collection.where('greenhouseIds', 'array-contains', greenhouseId),
  );
  for (const document of documents) {
    const greenhouseIds = document.greenhouseIds.filter((id) => id !== greenhouseId);
    if (greenhouseIds.length > 0) {
      transaction.updateDocument(collectionName, document.id, { greenhouseIds });
    }
  }
}

export const deleteGreenhouse = defineCallable<'deleteGreenhouse'>(
  { greenhouseId: idSchema },
  ({ greenhouseId }, context) =>
    runTransaction(context, async (transaction) => {
      const access = await requireGreenhouseAccess(transaction, greenhouseId, 'manageGreenhouses');
      await removeFromAccessLists(transaction, 'memberships', greenhouseId);
      await removeFromAccessLists(transaction, 'invites', greenhouseId);
      await startGreenhouseDeletion(transaction, access.greenhouse);

      const { name, type, timezone } = access.greenhouse;
      writeLogEntry(transaction, access, {
        action: 'deleteGreenhouse',
        targetType: 'greenhouse',
        targetId: greenhouseId,
        targetName: name,
        detail: { before: { name, type, timezone } },
      });
      return null;
    }),
);
