import { DEFAULT_DAY_HOURS, type Greenhouse } from '@/domain/greenhouses/types';

import { requirePermission } from '../core/access';
import { defineCallable } from '../core/defineCallable';
import { runIdempotentTransaction } from '../core/idempotency';
import { writeLogEntry } from '../core/logEntries';
import { idSchema, requestIdSchema } from '../core/schemas';
import { greenhouseSettingsSchemas } from './schemas';

export const createGreenhouse = defineCallable<'createGreenhouse'>(
  { orgId: idSchema, requestId: requestIdSchema, ...greenhouseSettingsSchemas },
  ({ orgId, requestId, ...settings }, context) =>
    runIdempotentTransaction(context, 'createGreenhouse', requestId, async (transaction) => {
      const membership = await requirePermission(transaction, orgId, 'manageGreenhouses');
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
