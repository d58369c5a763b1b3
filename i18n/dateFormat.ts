import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

import type { Locale } from '@/domain/teams/types';
import type { EpochMs } from '@/domain/time';

import { CALENDARS } from './calendars';

/** Luxon's name for the phone's own time zone, for times that belong to no greenhouse. */
export const SYSTEM_TIMEZONE = 'system';

export interface DateFormatters {
  /** `14:08` */
  formatTime: (time: EpochMs, timezone: string) => string;
  /** `9 Jan` */
  formatDayMonth: (time: EpochMs, timezone: string) => string;
  /** `9 Jan 2027` */
  formatDate: (time: EpochMs, timezone: string) => string;
  /** `9 Jan 2027 14:08` */
  formatDateTime: (time: EpochMs, timezone: string) => string;
  /** `Sat` */
  formatWeekday: (time: EpochMs, timezone: string) => string;
  /** `isoWeekday` is 1 for Monday and 7 for Sunday. */
  getWeekdayName: (isoWeekday: number, length?: 'short' | 'long') => string;
  /** `Today`, `Yesterday`, `Tomorrow` or `Thursday 7 Jan 2027` */
  formatDayHeading: (time: EpochMs, timezone: string, now: EpochMs) => string;
  /** `14:08` on the day of `now`, `7 Jan 14:08` in its year, and otherwise with the year. */
  formatRecentTime: (time: EpochMs, timezone: string, now: EpochMs) => string;
}

function getLocalTime(time: EpochMs, timezone: string): DateTime {
  return DateTime.fromMillis(time, { zone: timezone, locale: 'en-US' });
}

export function formatTime(time: EpochMs, timezone: string): string {
  return getLocalTime(time, timezone).toFormat('HH:mm');
}

export function createDateFormatters(t: TFunction, locale: Locale): DateFormatters {
  const { yearOffset, months, weekdays } = CALENDARS[locale];

  function getWeekdayName(isoWeekday: number, length: 'short' | 'long' = 'short'): string {
    const name = weekdays[length][isoWeekday - 1];
    if (name === undefined) throw new RangeError(`isoWeekday ${isoWeekday} is not in 1 to 7`);
    return name;
  }

  function formatWeekday(time: EpochMs, timezone: string): string {
    return getWeekdayName(getLocalTime(time, timezone).weekday);
  }

  function formatDayMonth(time: EpochMs, timezone: string): string {
    const { day, month } = getLocalTime(time, timezone);
    return `${day} ${months[month - 1]}`;
  }

  function formatDate(time: EpochMs, timezone: string): string {
    return `${formatDayMonth(time, timezone)} ${getLocalTime(time, timezone).year + yearOffset}`;
  }

  function formatDateTime(time: EpochMs, timezone: string): string {
    return `${formatDate(time, timezone)} ${formatTime(time, timezone)}`;
  }

  function formatDayHeading(time: EpochMs, timezone: string, now: EpochMs): string {
    const localTime = getLocalTime(time, timezone);
    const localNow = getLocalTime(now, timezone);
    if (localTime.hasSame(localNow, 'day')) return t('common.today');
    if (localTime.hasSame(localNow.minus({ days: 1 }), 'day')) return t('common.yesterday');
    if (localTime.hasSame(localNow.plus({ days: 1 }), 'day')) return t('common.tomorrow');
    return `${getWeekdayName(localTime.weekday, 'long')} ${formatDate(time, timezone)}`;
  }

  function formatRecentTime(time: EpochMs, timezone: string, now: EpochMs): string {
    const localTime = getLocalTime(time, timezone);
    const localNow = getLocalTime(now, timezone);
    if (localTime.year !== localNow.year) return formatDateTime(time, timezone);
    if (localTime.ordinal === localNow.ordinal) return formatTime(time, timezone);
    return `${formatDayMonth(time, timezone)} ${formatTime(time, timezone)}`;
  }

  return {
    formatTime,
    formatDayMonth,
    formatDate,
    formatDateTime,
    formatWeekday,
    getWeekdayName,
    formatDayHeading,
    formatRecentTime,
  };
}
