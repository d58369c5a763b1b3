import type { ThresholdInput } from '@/domain/alerts/contract';
import {
  applyThresholdInput,
  areThresholdsEqual,
  getThresholdSettings,
} from '@/domain/alerts/thresholdSettings';
import { getThresholdId, type ThresholdSettings } from '@/domain/alerts/types';
import { validateThreshold } from '@/domain/alerts/validateThreshold';
import type { DayHours } from '@/domain/greenhouses/types';
import { METRIC_KEYS } from '@/domain/metrics';

import { requireGreenhouseAccess, type GreenhouseAccess } from '../core/access';
import { defineCallable } from '../core/defineCallable';
import { assertNoFieldErrors } from '../core/fieldErrors';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction, type Transaction } from '../core/transaction';
import { applyThresholdsToDevices } from './applyThresholdsToDevices';
import { listThresholds } from './queries';
import { dayHoursSchema, thresholdInputsSchema } from './schemas';

function assertValidThreshold(threshold: ThresholdSettings): void {
  const errors = validateThreshold(threshold);
  const isInverted = Object.values(errors).includes('minNotBelowMax');
  assertNoFieldErrors(errors, threshold, isInverted ? 'minNotBelowMax' : 'invalidInput');
}

function saveThreshold(
  transaction: Transaction,
  access: GreenhouseAccess,
  before: ThresholdSettings,
  input: ThresholdInput,
): ThresholdSettings {
  const after = applyThresholdInput(before, input);
  assertValidThreshold(after);
  if (areThresholdsEqual(before, after)) return before;

  const { id: greenhouseId, orgId, name } = access.greenhouse;
  const id = getThresholdId(greenhouseId, after.metric);
  transaction.setDocument('thresholds', { ...after, id, orgId, greenhouseId });
  writeLogEntry(transaction, access, {
    action: 'updateThreshold',
    targetType: 'threshold',
    targetId: id,
    targetName: name,
    detail: { before, after },
  });
  return after;
}

function saveDayHours(transaction: Transaction, access: GreenhouseAccess, after: DayHours): void {
  const { id, name, dayHours: before } = access.greenhouse;
  if (before.from === after.from && before.to === after.to) return;

  transaction.updateDocument('greenhouses', id, { dayHours: after });
  writeLogEntry(transaction, access, {
    action: 'updateDayHours',
    targetType: 'threshold',
    targetId: id,
    targetName: name,
    detail: { before, after },
  });
}

export const updateThresholds = defineCallable<'updateThresholds'>(
  {
    greenhouseId: idSchema,
    thresholds: thresholdInputsSchema,
    dayHours: dayHoursSchema.empty(null).optional(),
  },
  (input, context) =>
    runTransaction(context, async (transaction) => {
      const { greenhouseId } = input;
      const access = await requireGreenhouseAccess(transaction, greenhouseId, 'editThresholds');
      const storedThresholds = await listThresholds(transaction, greenhouseId);

      const thresholds = METRIC_KEYS.map((metric) => {
        const stored = getThresholdSettings(storedThresholds, metric);
        const thresholdInput = input.thresholds.find((candidate) => candidate.metric === metric);
        return thresholdInput ? saveThreshold(transaction, access, stored, thresholdInput) : stored;
      });
      const dayHours = input.dayHours ?? access.greenhouse.dayHours;
      saveDayHours(transaction, access, dayHours);

      await applyThresholdsToDevices(transaction, { ...access.greenhouse, dayHours }, thresholds);
      return null;
    }),
);
