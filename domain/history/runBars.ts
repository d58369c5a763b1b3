import type { TimeRange } from '../time';

interface RunBar extends TimeRange {
  /** The part of the bar during which the equipment ran. It is 1 for a single run. */
  runFraction: number;
}

/**
 * Widens each of `periods`, which are in time order, to `minDurationMs` so that it is visible.
 * Runs that then overlap become one bar, whose `runFraction` tells cycling from continuous running.
 */
export function listRunBars(periods: readonly TimeRange[], minDurationMs: number): RunBar[] {
  const bars: RunBar[] = [];
  let barRunMs = 0;
  for (const { startTime, endTime } of periods) {
    const visibleEndTime = Math.max(endTime, startTime + minDurationMs);
    const bar = bars.at(-1);
    if (bar && startTime < bar.endTime) {
      barRunMs += endTime - startTime;
      bar.endTime = visibleEndTime;
      bar.runFraction = barRunMs / (endTime - bar.startTime);
    } else {
      barRunMs = endTime - startTime;
      bars.push({ startTime, endTime: visibleEndTime, runFraction: 1 });
    }
  }
  return bars;
}
