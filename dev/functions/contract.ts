import type { Callable } from '@/domain/callableTypes';
import type { EpochMs } from '@/domain/time';
import type { ScheduledJobName } from '@/functions/src/scheduledJobs';

import type { TransportRequest, TransportResponse } from '../simulator/deviceTransport';

/** The callables that only the dev entry point has. They need no sign-in. */
export interface DevCallables {
  runJobAt: Callable<{ jobName: ScheduledJobName; now: EpochMs }>;
  sendDeviceRequestAt: Callable<{ request: TransportRequest; now: EpochMs }, TransportResponse>;
}

export type DevCallableName = keyof DevCallables;
