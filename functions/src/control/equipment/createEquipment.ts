import { INITIAL_EQUIPMENT_CONTROL_STATE } from '@/domain/control/equipment/types';

import { defineCallable } from '../../core/defineCallable';
import { runIdempotentTransaction } from '../../core/idempotency';
import { writeLogEntry } from '../../core/logEntries';
import { requestIdSchema } from '../../core/schemas';
import { requireDeviceAccess } from '../../devices/deviceAccess';
import { getEquipmentLogTarget } from '../equipmentAccess';
import { allocateChannel } from './channels';
import { equipmentSettingsSchemas } from './schemas';

export const createEquipment = defineCallable<'createEquipment'>(
  { requestId: requestIdSchema, ...equipmentSettingsSchemas },
  ({ requestId, ...settings }, context) =>
    runIdempotentTransaction(context, 'createEquipment', requestId, async (transaction) => {
      const { device, ...access } = await requireDeviceAccess(
        transaction,
        settings.deviceId,
        'manageEquipment',
      );
      const equipment = await allocateChannel(transaction, {
        ...settings,
        ...INITIAL_EQUIPMENT_CONTROL_STATE,
        id: transaction.createDocumentId('equipment'),
        orgId: device.orgId,
        greenhouseId: device.greenhouseId,
        createdAt: context.now,
        stateSince: context.now,
      });
      transaction.setDocument('equipment', equipment);
      writeLogEntry(transaction, access, {
        ...getEquipmentLogTarget(equipment),
        action: 'createEquipment',
        detail: { after: settings },
      });
      return { equipmentId: equipment.id };
    }),
);
