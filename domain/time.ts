/** Milliseconds since 1970-01-01T00:00:00Z. Every stored time has this type. */
export type EpochMs = number;

/** A wall-clock time in the greenhouse's time zone, as `HH:mm`. */
export type TimeOfDay = string;

/** Includes `startTime` and excludes `endTime`. */
export interface TimeRange {
  startTime: EpochMs;
  endTime: EpochMs;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function getMinuteOfDay(timeOfDay: TimeOfDay): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}
