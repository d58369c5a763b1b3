import {
  DEFAULT_DAY_HOURS,
  MAX_GREENHOUSES_PER_ORGANISATION,
  type Greenhouse,
} from '@/domain/greenhouses/types';

import { requirePermission } from '../core/access';
import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { CallableError } from '../core/errors';
import { runIdempotentTransaction } from '../core/idempotency';
import { writeLogEntry } from '../core/logEntries';
import { idSchema, requestIdSchema } from '../core/schemas';
import { greenhouseSettingsSchemas } from './schemas';

/** Counts outside the transaction, because a lock on every greenhouse is too costly for a quota. */
async function enforceGreenhouseLimit({ firestore }: RequestContext, orgId: string): Promise<void> {
  const query = getCollection(firestore, 'greenhouses').where('orgId', '==', orgId);
  const snapshot = await query.count().get();
  if (snapshot.data().count >= MAX_GREENHOUSES_PER_ORGANISATION) {
    throw new CallableError(
      'greenhouseLimitReached',
      `orgId ${orgId} already has ${MAX_GREENHOUSES_PER_ORGANISATION} greenhouses`,
    );
  }
}

export const createGreenhouse = defineCallable<'createGreenhouse'>(
  { orgId: idSchema, requestId: requestIdSchema, ...greenhouseSettingsSchemas },
  ({ orgId, requestId, ...settings }, context) =>
    runIdempotentTransaction(context, 'createGreenhouse', requestId, async (transaction) => {
      const membership = await requirePermission(transaction, orgId, 'manageGreenhouses');
      await enforceGreenhouseLimit(context, orgId);

      const greenhouse: Greenhouse = {
        ...settings,
        id: transaction.createDocumentId('greenhouses'),
        orgId,
        dayHours: DEFAULT_DAY_HOURS,
        createdAt: context.now,
      };
      transaction.setDocument('greenhouses', greenhouse);
      writeLogEntry(
        transaction,
        { membership, greenhouse },
        {
          action: 'createGreenhouse',
          targetType: 'greenhouse',
          targetId: greenhouse.id,
          targetName: greenhouse.name,
          detail: { after: settings },
        },
      );
      return { greenhouseId: greenhouse.id };
    }),
);
