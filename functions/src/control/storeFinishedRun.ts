import {
  appendRun,
  getCurrentRun,
  getRunsDocumentId,
  splitRunByMonth,
} from '@/domain/control/equipment/equipmentRuns';
import type { Equipment } from '@/domain/control/equipment/types';
import type { EpochMs } from '@/domain/time';

import type { Transaction } from '../core/transaction';

/** Records the run that `equipment` has in progress, if any, as finished at `endTime`. */
export async function storeFinishedRun(
  transaction: Transaction,
  equipment: Equipment,
  endTime: EpochMs,
): Promise<void> {
  const run = getCurrentRun(equipment, endTime);
  if (run === null) return;
  for (const monthRun of splitRunByMonth(run)) {
    const document = await transaction.getDocument(
      'equipmentRuns',
      getRunsDocumentId(equipment.id, monthRun),
    );
    transaction.setDocument('equipmentRuns', appendRun(equipment, document, monthRun));
  }
}
