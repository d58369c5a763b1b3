import { getMembershipId } from '@/domain/teams/types';

import { requireDocument, requirePermission } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { deleteMembership } from './deleteMembership';

export const removeMember = defineCallable<'removeMember'>(
  { orgId: idSchema, userId: idSchema },
  ({ orgId, userId }, context) =>
    runTransaction(context, async (transaction) => {
      const actor = await requirePermission(transaction, orgId, 'manageMembers');
      const membershipId = getMembershipId(orgId, userId);
      const member = await requireDocument(transaction, 'memberships', membershipId);
      await deleteMembership(transaction, actor, member, 'removeMember');
      return null;
    }),
);
