import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { writeInviteLogEntry } from '../logEntries';
import { requireEditableInvite } from './inviteAccess';
import { savePendingInvite } from './savePendingInvite';

export const renewInvite = defineCallable<'renewInvite'>(
  { inviteId: idSchema },
  ({ inviteId }, context) =>
    runTransaction(context, async (transaction) => {
      const { actor, invite } = await requireEditableInvite(transaction, inviteId);
      const renewedInvite = await savePendingInvite(transaction, actor, invite);
      writeInviteLogEntry(transaction, actor, invite, {
        action: 'renewInvite',
        detail: { before: invite.expiresAt, after: renewedInvite.expiresAt },
      });
      return null;
    }),
);
