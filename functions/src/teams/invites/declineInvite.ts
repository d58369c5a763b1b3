import { createMembership } from '@/domain/teams/memberships';
import { createUser } from '@/domain/teams/users';

import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { writeInviteLogEntry } from '../logEntries';
import { describeAccess } from '../memberAccess';
import { requirePendingState, requireReceivedInvite } from './inviteAccess';

export const declineInvite = defineCallable<'declineInvite'>(
  { inviteId: idSchema },
  ({ inviteId }, context) =>
    runTransaction(context, async (transaction) => {
      const invite = await requireReceivedInvite(transaction, inviteId);
      if (invite.status === 'declined') return null;
      requirePendingState(invite, context.now);

      const { userId, email } = context.caller;
      const storedUser = await transaction.getDocument('users', userId);
      const user = storedUser ?? createUser(userId, email, {});
      // This Membership is never stored; it names the caller in the LogEntry.
      const actor = createMembership(invite.orgId, user, invite, context.now);
      transaction.updateDocument('invites', inviteId, { status: 'declined' });
      writeInviteLogEntry(transaction, actor, invite, {
        action: 'declineInvite',
        detail: { before: await describeAccess(transaction, invite) },
      });
      return null;
    }),
);
