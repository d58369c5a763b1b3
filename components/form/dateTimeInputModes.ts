import { DateTime } from 'luxon';

import type { DateFormatters } from '@/i18n/dateFormat';

import type { FieldProps } from './FieldFrame';

export type DateTimeMode = 'date' | 'time';

/** Values are wall-clock text without a time zone: `yyyy-MM-dd` for a date, `HH:mm` for a time. */
export interface DateTimeInputProps extends FieldProps {
  mode: DateTimeMode;
  value: string;
  onChange: (value: string) => void;
  /** These limit the picker. A browser lets the user type any date, so the form validates it too. */
  minDate?: string;
  maxDate?: string;
}

export const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

export function formatInputValue(
  mode: DateTimeMode,
  value: string,
  { formatDate }: DateFormatters,
): string {
  if (mode === 'time') return value;
  return formatDate(DateTime.fromISO(value, { zone: 'utc' }).toMillis(), 'utc');
}
