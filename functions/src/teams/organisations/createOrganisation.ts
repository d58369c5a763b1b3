import { createMembership } from '@/domain/teams/memberships';

import { defineCallable } from '../../core/defineCallable';
import { runIdempotentTransaction } from '../../core/idempotency';
import { writeLogEntry } from '../../core/logEntries';
import { nameSchema, requestIdSchema } from '../../core/schemas';
import { getOrCreateUser } from '../account/getOrCreateUser';
import { enforceOrganisationLimit } from '../members/callerMemberships';
import { initialProfileSchemas } from '../schemas';

export const createOrganisation = defineCallable<'createOrganisation'>(
  { name: nameSchema, requestId: requestIdSchema, ...initialProfileSchemas },
  ({ name, requestId, ...profile }, context) =>
    runIdempotentTransaction(context, 'createOrganisation', requestId, async (transaction) => {
      const user = await getOrCreateUser(transaction, profile);
      await enforceOrganisationLimit(transaction);

      const orgId = transaction.createDocumentId('organisations');
      const membership = createMembership(
        orgId,
        user,
        { role: 'owner', greenhouseIds: [] },
        context.now,
      );
      transaction.setDocument('organisations', { id: orgId, name, createdAt: context.now });
      transaction.setDocument('memberships', membership);
      writeLogEntry(
        transaction,
        { membership },
        {
          action: 'createOrganisation',
          targetType: 'organisation',
          targetId: orgId,
          targetName: name,
          detail: {},
        },
      );
      return { orgId };
    }),
);
