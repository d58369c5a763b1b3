import type { Equipment } from '@/domain/control/equipment/types';
import type { SwitchState } from '@/domain/control/types';
import type { Device } from '@/domain/devices/types';

import type { Transaction } from '../core/transaction';
import { openAlert, resolveAlert } from './alertWrites';
import { listUnresolvedAlerts } from './queries';

/** Each `failedAction` has its own alert, so an acknowledged failed "on" cannot hide a failed "off". */
export async function openEquipmentFaultAlert(
  transaction: Transaction,
  device: Device,
  equipment: Pick<Equipment, 'id' | 'name'>,
  failedAction: SwitchState,
): Promise<void> {
  const alerts = await listUnresolvedAlerts(transaction, 'equipmentId', equipment.id);
  const isReported = alerts.some(
    (alert) => alert.kind === 'equipmentFault' && alert.failedAction === failedAction,
  );
  if (isReported) return;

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

export async function resolveEquipmentFaultAlerts(
  transaction: Transaction,
  equipment: Pick<Equipment, 'id'>,
): Promise<void> {
  const alerts = await listUnresolvedAlerts(transaction, 'equipmentId', equipment.id);
  for (const alert of alerts) resolveAlert(transaction, alert.id);
}
