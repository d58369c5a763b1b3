import { getWindowLengthMin } from '../../dailyWindows';
import { isBetween } from '../../isBetween';
import { METRICS } from '../../metrics';
import { TIME_OF_DAY_PATTERN } from '../../time';
import { MAX_DURATION_MIN } from '../limits';
import { isPastLimit, isPastReleaseValue } from './ruleSettings';
import type { ScheduleSettings, SensorRuleSettings } from './types';

type DurationError = 'durationOutOfRange';
type TimeError = 'timeRequired';

export interface RuleErrors {
  equipmentId?: 'equipmentRequired';
  value?: 'valueOutOfRange' | 'limitUnreachable';
  hysteresis?: 'hysteresisOutOfRange' | 'neverTurnsOff';
  durationMin?: DurationError;
  cooldownMin?: DurationError;
  activeFrom?: TimeError;
  activeTo?: TimeError;
}

export interface ScheduleErrors {
  equipmentId?: 'equipmentRequired';
  activeFrom?: TimeError;
  activeTo?: TimeError;
  weekdays?: 'weekdayRequired';
  onMin?: DurationError | 'cycleTooLong';
  offMin?: DurationError;
}

function isValidTime(time: string | null): boolean {
  return time !== null && TIME_OF_DAY_PATTERN.test(time);
}

function isValidDuration(durationMin: number): boolean {
  return Number.isInteger(durationMin) && isBetween(durationMin, { min: 1, max: MAX_DURATION_MIN });
}

/** False when no valid reading, timer or end of active hours can stop what the rule starts. */
function canTurnOff(rule: SensorRuleSettings): boolean {
  const hasActiveHours = rule.activeFrom !== rule.activeTo;
  if (hasActiveHours) return true;

  const { min, max } = METRICS[rule.metric];
  // The release of an "off" rule starts the equipment, and only its trigger stops it.
  if (rule.action === 'off') return [min, max].some((value) => isPastLimit(rule, value));
  return rule.durationMin !== null || [min, max].some((value) => isPastReleaseValue(rule, value));
}

export function validateRule(rule: SensorRuleSettings): RuleErrors {
  const { min, max } = METRICS[rule.metric];
  const errors: RuleErrors = {};
  if (rule.equipmentId === '') errors.equipmentId = 'equipmentRequired';
  if (!isBetween(rule.value, { min, max })) errors.value = 'valueOutOfRange';
  if (!isBetween(rule.hysteresis, { min: 0, max: max - min })) {
    errors.hysteresis = 'hysteresisOutOfRange';
  } else if (errors.value === undefined && !canTurnOff(rule)) {
    if (rule.action === 'on') errors.hysteresis = 'neverTurnsOff';
    else errors.value = 'limitUnreachable';
  }

  for (const field of ['durationMin', 'cooldownMin'] as const) {
    const durationMin = rule[field];
    if (durationMin !== null && !isValidDuration(durationMin)) errors[field] = 'durationOutOfRange';
  }
  if (rule.activeFrom !== null || rule.activeTo !== null) {
    if (!isValidTime(rule.activeFrom)) errors.activeFrom = 'timeRequired';
    if (!isValidTime(rule.activeTo)) errors.activeTo = 'timeRequired';
  }
  return errors;
}

export function validateSchedule(schedule: ScheduleSettings): ScheduleErrors {
  const { cycle } = schedule;
  const errors: ScheduleErrors = {};
  if (schedule.equipmentId === '') errors.equipmentId = 'equipmentRequired';
  if (!isValidTime(schedule.activeFrom)) errors.activeFrom = 'timeRequired';
  if (!isValidTime(schedule.activeTo)) errors.activeTo = 'timeRequired';
  if (schedule.weekdays.length === 0) errors.weekdays = 'weekdayRequired';
  if (cycle !== null) {
    if (!isValidDuration(cycle.onMin)) errors.onMin = 'durationOutOfRange';
    else if (cycle.onMin >= getWindowLengthMin(schedule)) errors.onMin = 'cycleTooLong';
    if (!isValidDuration(cycle.offMin)) errors.offMin = 'durationOutOfRange';
  }
  return errors;
}
