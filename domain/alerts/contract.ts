import type { Callable } from '../callableTypes';
import type { DayHours } from '../greenhouses/types';
import type { PushToken } from '../teams/types';
import type { AlertCause, ThresholdSettings } from './types';

/** An omitted `nightLimits` or `delayMin` keeps its stored value; null removes it. */
export type ThresholdInput = Pick<ThresholdSettings, 'metric' | 'min' | 'max' | 'enabled'> &
  Partial<ThresholdSettings>;

export interface AlertCallables {
  /** A metric that `thresholds` omits is unchanged. */
  updateThresholds: Callable<{
    greenhouseId: string;
    thresholds: ThresholdInput[];
    dayHours?: DayHours;
  }>;
  acknowledgeAlert: Callable<{ alertId: string }>;
  registerPushToken: Callable<PushToken>;
  unregisterPushToken: Callable<PushToken>;
  /** Both counts are 0 when the caller has no registered phone. */
  sendTestPush: Callable<Record<string, never>, { sentCount: number; failedCount: number }>;
}

export type AlertErrorReason = 'minNotBelowMax';

export interface AlertLogDetails {
  /** `targetName` is the greenhouse's name. For a new threshold, `before` has no limits. */
  updateThreshold: { before: ThresholdSettings; after: ThresholdSettings };
  updateDayHours: { before: DayHours; after: DayHours };
  /** `targetName` is the device's name. */
  acknowledgeAlert: AlertCause;
}
