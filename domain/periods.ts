import type { TimeRange } from './time';

/** Sorts the periods and joins those that touch or overlap. */
export function mergePeriods(periods: readonly TimeRange[]): TimeRange[] {
  const mergedPeriods: TimeRange[] = [];
  const sortedPeriods = [...periods].sort((first, second) => first.startTime - second.startTime);
  for (const { startTime, endTime } of sortedPeriods) {
    const previous = mergedPeriods.at(-1);
    if (previous && startTime <= previous.endTime) {
      previous.endTime = Math.max(previous.endTime, endTime);
    } else {
      mergedPeriods.push({ startTime, endTime });
    }
  }
  return mergedPeriods;
}

/** The non-empty part of each period that lies inside `range`. */
export function clipPeriods(periods: readonly TimeRange[], range: TimeRange): TimeRange[] {
  return periods
    .map(({ startTime, endTime }) => ({
      startTime: Math.max(startTime, range.startTime),
      endTime: Math.min(endTime, range.endTime),
    }))
    .filter(({ startTime, endTime }) => startTime < endTime);
}

export function sumDurationsMs(periods: readonly TimeRange[]): number {
  return periods.reduce((sum, { startTime, endTime }) => sum + endTime - startTime, 0);
}
