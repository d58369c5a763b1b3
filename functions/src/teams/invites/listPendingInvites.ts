import { normaliseEmail } from '@/domain/teams/emails';
import { MAX_ORGANISATIONS_PER_USER } from '@/domain/teams/limits';
import type { PendingInvites } from '@/domain/teams/types';

import { defineCallable } from '../../core/defineCallable';
import { runTransaction } from '../../core/transaction';
import { getInviteSummary } from './getInviteSummary';

export const listPendingInvites = defineCallable<'listPendingInvites'>({}, (_input, context) =>
  runTransaction(context, async (transaction): Promise<PendingInvites> => {
    const pendingInvites = await transaction.queryDocuments('invites', (collection) =>
      collection
        .where('email', '==', normaliseEmail(context.caller.email))
        .where('status', '==', 'pending')
        .where('expiresAt', '>', context.now)
        .orderBy('expiresAt', 'desc')
        .limit(MAX_ORGANISATIONS_PER_USER),
    );
    const summaries = await Promise.all(
      pendingInvites.map((invite) => getInviteSummary(transaction, invite)),
    );
    const invites = summaries.filter((summary) => summary !== null);

    return context.caller.isEmailVerified
      ? { state: 'emailVerified', invites }
      : { state: 'emailNotVerified', hasInvites: invites.length > 0 };
  }),
);
