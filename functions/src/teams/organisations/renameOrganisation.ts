import { requireDocument, requirePermission } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { writeLogEntry } from '../../core/logEntries';
import { idSchema, nameSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';

export const renameOrganisation = defineCallable<'renameOrganisation'>(
  { orgId: idSchema, name: nameSchema },
  ({ orgId, name }, context) =>
    runTransaction(context, async (transaction) => {
      const membership = await requirePermission(transaction, orgId, 'manageOrganisation');
      const organisation = await requireDocument(transaction, 'organisations', orgId);
      if (organisation.name === name) return null;

      transaction.updateDocument('organisations', orgId, { name });
      writeLogEntry(
        transaction,
        { membership },
        {
          action: 'renameOrganisation',
          targetType: 'organisation',
          targetId: orgId,
          targetName: name,
          detail: { before: organisation.name, after: name },
        },
      );
      return null;
    }),
);
