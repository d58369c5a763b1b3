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
    if (!context.caller.isEmailVerified) {
      return { state: 'emailNotVerified', hasInvites: pendingInvites.length > 0 };
    }

    const invites = await Promise.all(
      pendingInvites.map((invite) => getInviteSummary(transaction, invite)),
    );
    return { state: 'emailVerified', invites };
  }),
);
