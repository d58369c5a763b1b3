import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema, nameSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { getDeviceLogTarget, requireDeviceAccess } from './deviceAccess';

export const renameDevice = defineCallable<'renameDevice'>(
  { deviceId: idSchema, name: nameSchema },
  ({ deviceId, name }, context) =>
    runTransaction(context, async (transaction) => {
      const { device, ...access } = await requireDeviceAccess(
        transaction,
        deviceId,
        'manageDevices',
      );
      if (name === device.name) return null;

      transaction.updateDocument('devices', deviceId, { name });
      writeLogEntry(transaction, access, {
        ...getDeviceLogTarget({ ...device, name }),
        action: 'renameDevice',
        detail: { before: device.name, after: name },
      });
      return null;
    }),
);
