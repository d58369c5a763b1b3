import { defineCallable } from '../../core/defineCallable';
import { nameSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { writeMemberLogEntry } from '../logEntries';
import { listCallerMemberships } from '../members/callerMemberships';
import { initialProfileSchemas } from '../schemas';
import { getOrCreateUser } from './getOrCreateUser';

export const updateDisplayName = defineCallable<'updateDisplayName'>(
  { ...initialProfileSchemas, displayName: nameSchema },
  (profile, context) =>
    runTransaction(context, async (transaction) => {
      const { displayName } = profile;
      const user = await getOrCreateUser(transaction, profile);
      transaction.updateDocument('users', user.id, { displayName });

      for (const member of await listCallerMemberships(transaction)) {
        if (member.displayName === displayName) continue;
        const renamedMember = { ...member, displayName };
        transaction.setDocument('memberships', renamedMember);
        writeMemberLogEntry(transaction, renamedMember, renamedMember, {
          action: 'updateDisplayName',
          detail: { before: member.displayName, after: displayName },
        });
      }
      return null;
    }),
);
