import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { requireEditableInvite } from './inviteAccess';
import { markInviteRevoked } from './revocation';

export const revokeInvite = defineCallable<'revokeInvite'>(
  { inviteId: idSchema },
  ({ inviteId }, context) =>
    runTransaction(context, async (transaction) => {
      const { actor, invite } = await requireEditableInvite(transaction, inviteId);
      if (invite.status !== 'revoked') await markInviteRevoked(transaction, actor, invite);
      return null;
    }),
);
