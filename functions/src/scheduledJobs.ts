import * as logger from 'firebase-functions/logger';

import { detectOfflineDevices } from './alerts/detectOfflineDevices';
import { backUpDatabase } from './backup/backUpDatabase';
import { evaluateDueEquipment } from './control/evaluateDueEquipment';
import type { RequestContext } from './core/context';
import { resumePendingDeletions } from './greenhouses/resumePendingDeletions';
import { sendDuePushes } from './push/sendDuePushes';
import { aggregateMarkedDays } from './readings/aggregateMarkedDays';
import { deleteExpiredReadings } from './readings/deleteExpiredReadings';

type JobStep = (context: RequestContext) => Promise<void>;

interface ScheduledJob {
  /** A cron expression in UTC. */
  schedule: string;
  timeoutSeconds: number;
  steps: JobStep[];
}

export const SCHEDULED_JOBS = {
  runMinuteJob: {
    schedule: '* * * * *',
    timeoutSeconds: 300,
    steps: [detectOfflineDevices, evaluateDueEquipment, sendDuePushes, resumePendingDeletions],
  },
  runHourlyJob: {
    schedule: '5 * * * *',
    timeoutSeconds: 1800,
    steps: [aggregateMarkedDays, deleteExpiredReadings],
  },
  runDailyJob: { schedule: '0 19 * * *', timeoutSeconds: 1800, steps: [backUpDatabase] },
} satisfies Record<string, ScheduledJob>;

export type ScheduledJobName = keyof typeof SCHEDULED_JOBS;

/** Runs the job's steps in order. A failed step is logged and does not stop the later ones. */
export async function runScheduledJob(
  jobName: ScheduledJobName,
  context: RequestContext,
): Promise<void> {
  for (const runStep of SCHEDULED_JOBS[jobName].steps) {
    try {
      await runStep(context);
    } catch (error) {
      logger.error(`${jobName} failed in step ${runStep.name}`, error);
    }
  }
}
