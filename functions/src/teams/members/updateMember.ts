import { includesAccess, isSameAccess, normaliseAccess } from '@/domain/teams/memberships';
import { getMembershipId } from '@/domain/teams/types';

import { requireDocument, requirePermission } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { revokeMemberInvites } from '../invites/revocation';
import { writeMemberLogEntry } from '../logEntries';
import { describeAccess, requireGreenhousesInOrganisation } from '../memberAccess';
import { memberAccessSchemas } from '../schemas';
import { requireOtherOwner } from './requireOtherOwner';

export const updateMember = defineCallable<'updateMember'>(
  { orgId: idSchema, userId: idSchema, ...memberAccessSchemas },
  ({ orgId, userId, ...requestedAccess }, context) =>
    runTransaction(context, async (transaction) => {
      const actor = await requirePermission(transaction, orgId, 'manageMembers');
      const membershipId = getMembershipId(orgId, userId);
      const member = await requireDocument(transaction, 'memberships', membershipId);
      const access = normaliseAccess(requestedAccess);
      if (isSameAccess(access, member)) return null;

      // The ID of a deleted greenhouse may stay: without it the list could be empty, meaning all.
      const addedIds = access.greenhouseIds.filter((id) => !member.greenhouseIds.includes(id));
      await requireGreenhousesInOrganisation(transaction, orgId, addedIds);
      if (member.role === 'owner') await requireOtherOwner(transaction, member);

      transaction.updateDocument('memberships', member.id, access);
      if (!includesAccess(access, member)) await revokeMemberInvites(transaction, actor, member);
      writeMemberLogEntry(transaction, actor, member, {
        action: 'updateMember',
        detail: {
          before: await describeAccess(transaction, member),
          after: await describeAccess(transaction, access),
        },
      });
      return null;
    }),
);
