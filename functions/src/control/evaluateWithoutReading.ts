import type { Equipment } from '@/domain/control/equipment/types';
import { evaluateEquipment } from '@/domain/control/evaluation/evaluateEquipment';

import type { Transaction } from '../core/transaction';
import { listRules } from './queries';
import { storeEquipmentUpdate } from './storeEquipmentUpdate';

/** Evaluates and stores `equipment` with no samples, so an old reading never triggers a rule again. */
export async function evaluateWithoutReading(
  transaction: Transaction,
  storedEquipment: Equipment,
  equipment: Equipment = storedEquipment,
): Promise<void> {
  const [greenhouse, rules] = await Promise.all([
    transaction.getDocument('greenhouses', equipment.greenhouseId),
    listRules(transaction, 'equipmentId', equipment.id),
  ]);
  // A deleted greenhouse's equipment remains until a later batch removes it.
  if (greenhouse === null) {
    transaction.updateDocument('equipment', equipment.id, { dueAt: null });
    return;
  }
  const { now } = transaction.context;
  const update = evaluateEquipment({
    equipment,
    rules,
    samples: {},
    canRetry: false,
    timezone: greenhouse.timezone,
    now,
  });
  await storeEquipmentUpdate(transaction, greenhouse, storedEquipment, update);
}
