import { listDailyWindows } from '../../dailyWindows';
import type { EpochMs, TimeRange } from '../../time';
import type { SensorRuleSettings } from './types';

const ALL_TIME: TimeRange = { startTime: -Infinity, endTime: Infinity };

/** The rule's active periods that overlap `range`. Without active hours there is one, unbounded. */
export function listActivePeriods(
  { activeFrom, activeTo }: SensorRuleSettings,
  timezone: string,
  range: TimeRange,
): TimeRange[] {
  if (activeFrom === null || activeTo === null || activeFrom === activeTo) return [ALL_TIME];
  return listDailyWindows({ activeFrom, activeTo }, timezone, range);
}

/** Null outside the rule's active hours. */
export function findActivePeriod(
  rule: SensorRuleSettings,
  timezone: string,
  now: EpochMs,
): TimeRange | null {
  return listActivePeriods(rule, timezone, { startTime: now, endTime: now + 1 })[0] ?? null;
}
