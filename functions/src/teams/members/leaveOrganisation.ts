import { requirePermission } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { deleteMembership } from './deleteMembership';

export const leaveOrganisation = defineCallable<'leaveOrganisation'>(
  { orgId: idSchema },
  ({ orgId }, context) =>
    runTransaction(context, async (transaction) => {
      // Every role has this permission.
      const member = await requirePermission(transaction, orgId, 'viewGreenhouse');
      await deleteMembership(transaction, member, member, 'leaveOrganisation');
      return null;
    }),
);
