import { getInviteState, validateRecipient } from '@/domain/teams/invites';
import type { InviteLookup } from '@/domain/teams/types';

import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { getInviteSummary } from './getInviteSummary';

export const getInvite = defineCallable<'getInvite'>(
  { inviteId: idSchema },
  ({ inviteId }, context) =>
    runTransaction(context, async (transaction): Promise<InviteLookup> => {
      const invite = await transaction.getDocument('invites', inviteId);
      if (invite === null) return { state: 'notFound' };

      const recipientError = validateRecipient(invite, context.caller);
      if (recipientError !== null) return { state: recipientError };

      const summary = await getInviteSummary(transaction, invite);
      return { state: getInviteState(invite, context.now), invite: summary };
    }),
);
