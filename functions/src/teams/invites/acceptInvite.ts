import { mergeAccess } from '@/domain/teams/invites';
import { createMembership } from '@/domain/teams/memberships';
import { getMembershipId } from '@/domain/teams/types';

import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { getOrCreateUser } from '../account/getOrCreateUser';
import { writeInviteLogEntry } from '../logEntries';
import { describeAccess } from '../memberAccess';
import { enforceOrganisationLimit } from '../members/callerMemberships';
import { initialProfileSchemas } from '../schemas';
import { requirePendingState, requireReceivedInvite } from './inviteAccess';

export const acceptInvite = defineCallable<'acceptInvite'>(
  { inviteId: idSchema, ...initialProfileSchemas },
  ({ inviteId, ...profile }, context) =>
    runTransaction(context, async (transaction) => {
      const invite = await requireReceivedInvite(transaction, inviteId);
      const { orgId } = invite;
      const membershipId = getMembershipId(orgId, context.caller.userId);
      const storedMembership = await transaction.getDocument('memberships', membershipId);
      const isRepeat = invite.status === 'accepted' && storedMembership !== null;
      if (isRepeat) return { orgId };

      requirePendingState(invite, context.now);
      if (storedMembership === null) await enforceOrganisationLimit(transaction);

      const user = await getOrCreateUser(transaction, profile);
      const membership =
        storedMembership === null
          ? createMembership(orgId, user, invite, context.now)
          : { ...storedMembership, ...mergeAccess(storedMembership, invite), email: user.email };
      transaction.setDocument('memberships', membership);
      transaction.updateDocument('invites', inviteId, { status: 'accepted' });
      writeInviteLogEntry(transaction, membership, invite, {
        action: 'acceptInvite',
        detail: {
          before: storedMembership && (await describeAccess(transaction, storedMembership)),
          after: await describeAccess(transaction, membership),
        },
      });
      return { orgId };
    }),
);
