import type { Equipment, SwitchState } from '@/domain/control/types';
import type { Device } from '@/domain/devices/types';

import type { Transaction } from '../core/transaction';
import { createAndPushAlert, resolveAlert } from './alertWrites';
import { listUnresolvedAlerts } from './queries';

/** If the equipment already has an unresolved alert, only its `failedAction` is updated. */
export async function openEquipmentFaultAlert(
  transaction: Transaction,
  device: Device,
  equipment: Pick<Equipment, 'id' | 'name'>,
  failedAction: SwitchState,
): Promise<void> {
  const [alert] = await listUnresolvedAlerts(transaction, 'equipmentId', equipment.id);
  if (alert === undefined) {
    createAndPushAlert(transaction, device, {
      kind: 'equipmentFault',
      bound: 'equipmentFault',
      metric: null,
      value: null,
      equipmentId: equipment.id,
      equipmentName: equipment.name,
      failedAction,
    });
  } else if (alert.kind === 'equipmentFault' && alert.failedAction !== failedAction) {
    transaction.updateDocument('alerts', alert.id, { failedAction });
  }
}

export async function resolveEquipmentFaultAlert(
  transaction: Transaction,
  equipment: Pick<Equipment, 'id'>,
): Promise<void> {
  const alerts = await listUnresolvedAlerts(transaction, 'equipmentId', equipment.id);
  for (const alert of alerts) resolveAlert(transaction, alert.id);
}
