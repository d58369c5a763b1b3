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
  /** How often Cloud Scheduler repeats a failed run. A frequent job waits for its next run. */
  retryCount?: number;
  minBackoffSeconds?: number;
  steps: JobStep[];
}

/**
 * Cloud Scheduler delays a run until the previous one has ended. The last two steps of the
 * every-minute job are therefore bounded, so that a backlog cannot delay stopping a pump.
 */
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
  runDailyJob: {
    schedule: '0 19 * * *',
    timeoutSeconds: 1800,
    retryCount: 3,
    minBackoffSeconds: 600,
    steps: [backUpDatabase],
  },
} satisfies Record<string, ScheduledJob>;

export type ScheduledJobName = keyof typeof SCHEDULED_JOBS;

/** Runs every step in order, also after a failure, and returns the names of those that failed. */
export async function runScheduledJob(
  jobName: ScheduledJobName,
  context: RequestContext,
): Promise<string[]> {
  const failedStepNames: string[] = [];
  for (const runStep of SCHEDULED_JOBS[jobName].steps) {
    try {
      await runStep({ ...context, isScheduledJob: true });
    } catch (error) {
      logger.error(`${jobName} failed in step ${runStep.name}`, error);
      failedStepNames.push(runStep.name);
    }
  }
  return failedStepNames;
}
