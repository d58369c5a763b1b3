import type { Equipment, SwitchState } from '@/domain/control/types';
import type { Device } from '@/domain/devices/types';

import type { Transaction } from '../core/transaction';
import { openAlert, resolveAlert } from './alertWrites';
import { listUnresolvedAlerts } from './queries';

/** If the equipment already has an unresolved alert, only its `failedAction` is updated. */
export async function openEquipmentFaultAlert(
  transaction: Transaction,
  device: Device,
  equipment: Pick<Equipment, 'id' | 'name'>,
  failedAction: SwitchState,
): Promise<void> {
  const [unresolvedAlert] = await listUnresolvedAlerts(transaction, 'equipmentId', equipment.id);
  if (unresolvedAlert?.kind === 'equipmentFault') {
    if (unresolvedAlert.failedAction !== failedAction) {
      transaction.updateDocument('alerts', unresolvedAlert.id, { failedAction });
    }
    return;
  }

  const greenhouse = await transaction.getDocument('greenhouses', device.greenhouseId);
  if (greenhouse === null) return;
  openAlert(transaction, greenhouse, device, {
    kind: 'equipmentFault',
    bound: 'equipmentFault',
    metric: null,
    value: null,
    equipmentId: equipment.id,
    equipmentName: equipment.name,
    failedAction,
  });
}

export async function resolveEquipmentFaultAlert(
  transaction: Transaction,
  equipment: Pick<Equipment, 'id'>,
): Promise<void> {
  const alerts = await listUnresolvedAlerts(transaction, 'equipmentId', equipment.id);
  for (const alert of alerts) resolveAlert(transaction, alert.id);
}
