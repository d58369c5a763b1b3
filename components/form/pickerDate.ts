import { DateTime } from 'luxon';

import type { DateTimeInputProps, DateTimeMode } from './dateTimeInputModes';

/** A day without a daylight saving change, on which every time of day exists. */
const REFERENCE_DATE = '2024-01-10';

interface PickerOptions {
  mode: DateTimeMode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native pickers exchange Date objects, which they show in the phone's time zone. */
function createLocalDate(date: string, timeOfDay: string): Date {
  return DateTime.fromISO(`${date}T${timeOfDay}`).toJSDate();
}

export function getPickerOptions({
  mode,
  value,
  minDate,
  maxDate,
}: Pick<DateTimeInputProps, 'mode' | 'value' | 'minDate' | 'maxDate'>): PickerOptions {
  if (mode === 'time') return { mode, value: createLocalDate(REFERENCE_DATE, value) };
  return {
    mode,
    value: createLocalDate(value, '12:00'),
    minimumDate: minDate === undefined ? undefined : createLocalDate(minDate, '00:00'),
    maximumDate: maxDate === undefined ? undefined : createLocalDate(maxDate, '23:59'),
  };
}

export function formatPickedDate(mode: DateTimeMode, date: Date): string {
  const localTime = DateTime.fromJSDate(date).setLocale('en-US');
  return localTime.toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
