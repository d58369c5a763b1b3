import { getEquipmentSettings } from '@/domain/control/equipment/equipmentEdits';
import type { Equipment } from '@/domain/control/equipment/types';

import { resolveEquipmentFaultAlerts } from '../../alerts/equipmentFaultAlerts';
import type { GreenhouseAccess } from '../../core/access';
import { writeLogEntry } from '../../core/logEntries';
import type { Transaction } from '../../core/transaction';
import { getEquipmentLogTarget } from '../equipmentAccess';
import { listRules } from '../queries';

/** Deletes the equipment with its rules and schedules, and resolves its alerts. */
export async function deleteEquipment(
  transaction: Transaction,
  logScope: GreenhouseAccess | Pick<GreenhouseAccess, 'greenhouse'>,
  equipment: Equipment,
): Promise<void> {
  transaction.deleteDocument('equipment', equipment.id);
  for (const rule of await listRules(transaction, 'equipmentId', equipment.id)) {
    transaction.deleteDocument('rules', rule.id);
  }
  await resolveEquipmentFaultAlerts(transaction, equipment);
  writeLogEntry(transaction, logScope, {
    ...getEquipmentLogTarget(equipment),
    action: 'removeEquipment',
    detail: { before: getEquipmentSettings(equipment) },
  });
}
