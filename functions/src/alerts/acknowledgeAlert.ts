import { getAlertCause } from '@/domain/alerts/alertCause';

import { requireDocument, requireGreenhouseAccess } from '../core/access';
import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';

export const acknowledgeAlert = defineCallable<'acknowledgeAlert'>(
  { alertId: idSchema },
  ({ alertId }, context) =>
    runTransaction(context, async (transaction) => {
      const alert = await requireDocument(transaction, 'alerts', alertId);
      const access = await requireGreenhouseAccess(
        transaction,
        alert.greenhouseId,
        'acknowledgeAlerts',
      );
      // Another member or a new reading came first, which is not an error for the caller.
      if (alert.status !== 'open') return null;

      transaction.updateDocument('alerts', alertId, {
        status: 'acknowledged',
        ackBy: access.membership.userId,
        ackByName: access.membership.displayName,
        ackAt: context.now,
      });
      writeLogEntry(transaction, access, {
        action: 'acknowledgeAlert',
        targetType: 'alert',
        targetId: alertId,
        targetName: alert.deviceName,
        detail: getAlertCause(alert),
      });
      return null;
    }),
);
