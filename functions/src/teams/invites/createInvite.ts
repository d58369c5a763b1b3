import { normaliseAccess } from '@/domain/teams/memberships';

import { requirePermission } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { runIdempotentTransaction } from '../../core/idempotency';
import { idSchema, requestIdSchema } from '../../core/schemas';
import { writeInviteLogEntry } from '../logEntries';
import { describeAccess, requireGreenhousesInOrganisation } from '../memberAccess';
import { emailSchema, memberAccessSchemas } from '../schemas';
import { savePendingInvite } from './savePendingInvite';

export const createInvite = defineCallable<'createInvite'>(
  { orgId: idSchema, email: emailSchema, requestId: requestIdSchema, ...memberAccessSchemas },
  ({ orgId, email, requestId, ...requestedAccess }, context) =>
    runIdempotentTransaction(context, 'createInvite', requestId, async (transaction) => {
      const actor = await requirePermission(transaction, orgId, 'manageMembers');
      const access = normaliseAccess(requestedAccess);
      await requireGreenhousesInOrganisation(transaction, orgId, access.greenhouseIds);

      const invite = await savePendingInvite(transaction, actor, {
        ...access,
        id: transaction.createDocumentId('invites'),
        orgId,
        email,
        createdAt: context.now,
      });
      writeInviteLogEntry(transaction, actor, invite, {
        action: 'createInvite',
        detail: { after: await describeAccess(transaction, access) },
      });
      return { inviteId: invite.id };
    }),
);
