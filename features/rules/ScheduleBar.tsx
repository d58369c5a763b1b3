import type { ReactElement } from 'react';

import { listSchedulePeriods } from '@/domain/control/rules/schedules';
import type { ScheduleSettings } from '@/domain/control/rules/types';
import { getLocalDate, resolveRange } from '@/domain/history/ranges';
import type { EpochMs } from '@/domain/time';

import { PeriodBar } from './PeriodBar';

const TICK_LABELS = ['00', '06', '12', '18', '24'];

interface ScheduleBarProps {
  /** Null draws an empty day. */
  schedule: ScheduleSettings | null;
  timezone: string;
  now: EpochMs;
  isPaused?: boolean;
}

/** Today's runs, with a marker at `now`. */
export function ScheduleBar({ schedule, timezone, now, isPaused }: ScheduleBarProps): ReactElement {
  const date = getLocalDate(now, timezone);
  const today = resolveRange({ kind: 'custom', startDate: date, endDate: date }, timezone, now);
  return (
    <PeriodBar
      periods={schedule === null ? [] : listSchedulePeriods(schedule, timezone, today)}
      range={today}
      tickLabels={TICK_LABELS}
      markerTime={now}
      color={isPaused ? 'outline' : 'success'}
    />
  );
}
