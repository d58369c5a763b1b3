import { requirePermission } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { startOrganisationDeletion } from '../../greenhouses/startDeletion';

/** Writes no LogEntry, because the usage log is deleted with the organisation. */
export const deleteOrganisation = defineCallable<'deleteOrganisation'>(
  { orgId: idSchema },
  ({ orgId }, context) =>
    runTransaction(context, async (transaction) => {
      await requirePermission(transaction, orgId, 'manageOrganisation');
      await startOrganisationDeletion(transaction, orgId);
      return null;
    }),
);
