import { isDeepStrictEqual } from 'node:util';

import { applyTimezoneChangeToControl } from '../control/applyTimezoneChangeToControl';
import { requireGreenhouseAccess } from '../core/access';
import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { greenhouseSettingsSchemas } from './schemas';

export const updateGreenhouse = defineCallable<'updateGreenhouse'>(
  { greenhouseId: idSchema, ...greenhouseSettingsSchemas },
  ({ greenhouseId, ...after }, context) =>
    runTransaction(context, async (transaction) => {
      const { membership, greenhouse } = await requireGreenhouseAccess(
        transaction,
        greenhouseId,
        'manageGreenhouses',
      );
      const { name, type, timezone } = greenhouse;
      const before = { name, type, timezone };
      if (isDeepStrictEqual(before, after)) return null;

      if (after.timezone !== timezone) {
        await applyTimezoneChangeToControl(transaction, greenhouseId);
      }
      transaction.updateDocument('greenhouses', greenhouseId, after);
      writeLogEntry(
        transaction,
        { membership, greenhouse: { ...greenhouse, ...after } },
        {
          action: 'updateGreenhouse',
          targetType: 'greenhouse',
          targetId: greenhouseId,
          targetName: after.name,
          detail: { before, after },
        },
      );
      return null;
    }),
);
