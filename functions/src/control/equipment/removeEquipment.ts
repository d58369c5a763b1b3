import { isPossiblyRunning } from '@/domain/control/commands/commands';
import { switchManually } from '@/domain/control/commands/manualControl';

import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { storeCommand } from '../commandDocuments';
import { requireEquipmentAccess } from '../equipmentAccess';
import { releaseChannel } from './channels';
import { deleteEquipment } from './deleteEquipment';

export const removeEquipment = defineCallable<'removeEquipment'>(
  { equipmentId: idSchema },
  ({ equipmentId }, context) =>
    runTransaction(context, async (transaction) => {
      const { equipment, ...access } = await requireEquipmentAccess(
        transaction,
        equipmentId,
        'manageEquipment',
      );
      // This "off" outlives the equipment, so a controller that polls before it expires still stops.
      if (isPossiblyRunning(equipment)) {
        const update = switchManually(
          equipment,
          { action: 'off', durationMin: null },
          access.membership,
          context.now,
        );
        if (update.expiredCommand !== null) storeCommand(transaction, update.expiredCommand);
        storeCommand(transaction, update.issuedCommand);
      }
      await releaseChannel(transaction, equipment);
      await deleteEquipment(transaction, access, equipment);
      return null;
    }),
);
