import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

type DurationUnit = 'days' | 'hours' | 'minutes' | 'seconds';
export type LargestDurationUnit = 'days' | 'hours';

const UNIT_SIZES_MS: Record<DurationUnit, number> = {
  days: DAY_MS,
  hours: HOUR_MS,
  minutes: MINUTE_MS,
  seconds: SECOND_MS,
};

function formatInUnit(t: TFunction, durationMs: number, unit: DurationUnit): string {
  return t(`common.duration.${unit}`, { count: Math.floor(durationMs / UNIT_SIZES_MS[unit]) });
}

function formatInTwoUnits(
  t: TFunction,
  durationMs: number,
  majorUnit: DurationUnit,
  minorUnit: DurationUnit,
): string {
  const majorText = formatInUnit(t, durationMs, majorUnit);
  const remainderMs = durationMs % UNIT_SIZES_MS[majorUnit];
  if (remainderMs < UNIT_SIZES_MS[minorUnit]) return majorText;
  return `${majorText}\u00A0${formatInUnit(t, remainderMs, minorUnit)}`;
}

/** Rounds down. A negative duration, which clock skew can cause, counts as 0. */
export function formatDuration(
  t: TFunction,
  durationMs: number,
  largestUnit: LargestDurationUnit = 'days',
): string {
  if (durationMs >= DAY_MS && largestUnit === 'days') {
    return formatInTwoUnits(t, durationMs, 'days', 'hours');
  }
  if (durationMs >= HOUR_MS) return formatInTwoUnits(t, durationMs, 'hours', 'minutes');
  if (durationMs >= MINUTE_MS) return formatInUnit(t, durationMs, 'minutes');
  return formatInUnit(t, Math.max(durationMs, 0), 'seconds');
}

export function formatAge(t: TFunction, ageMs: number): string {
  const unit = (['days', 'hours', 'minutes'] as const).find((name) => ageMs >= UNIT_SIZES_MS[name]);
  if (unit === undefined) return t('common.justNow');
  return t('common.ago', { duration: formatInUnit(t, ageMs, unit) });
}
