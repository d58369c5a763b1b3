import type { Callable } from '../callableTypes';
import type { DayHours } from '../greenhouses/types';
import type { PushToken } from '../teams/types';
import type { Alert, ThresholdSettings } from './types';

export type ThresholdInput = Pick<ThresholdSettings, 'metric' | 'min' | 'max' | 'enabled'> &
  Partial<ThresholdSettings>;

export interface AlertCallables {
  updateThresholds: Callable<{
    greenhouseId: string;
    thresholds: ThresholdInput[];
    dayHours?: DayHours;
  }>;
  acknowledgeAlert: Callable<{ alertId: string }>;
  registerPushToken: Callable<PushToken>;
  unregisterPushToken: Callable<PushToken>;
  sendTestPush: Callable<Record<string, never>, { sentCount: number }>;
}

export type AlertErrorReason = 'minNotBelowMax';

export interface AlertLogDetails {
  updateThreshold: { before: ThresholdSettings | null; after: ThresholdSettings };
  updateDayHours: { before: DayHours; after: DayHours };
  acknowledgeAlert: Pick<Alert, 'bound' | 'metric' | 'value'>;
}
