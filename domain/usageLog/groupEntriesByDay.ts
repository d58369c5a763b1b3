import { DateTime } from 'luxon';

import { groupBy } from '../groupBy';
import type { EpochMs } from '../time';
import type { LogEntry } from './types';

interface LogDay {
  /** Midnight in the reader's time zone. */
  dayStart: EpochMs;
  entries: LogEntry[];
}

/** Days and their entries keep the order of `entries`. */
export function groupEntriesByDay(entries: LogEntry[], timezone: string): LogDay[] {
  const entriesByDay = groupBy(entries, ({ ts }) =>
    DateTime.fromMillis(ts, { zone: timezone }).startOf('day').toMillis(),
  );
  return [...entriesByDay].map(([dayStart, dayEntries]) => ({ dayStart, entries: dayEntries }));
}
