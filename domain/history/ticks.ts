import { DateTime } from 'luxon';

import { METRICS, roundToStoredPrecision, type MetricKey } from '../metrics';
import { DAY_MS, HOUR_MS, type EpochMs, type TimeRange } from '../time';
import { isInRange } from './ranges';

const VALUE_STEP_FACTORS = [1, 2, 5];
const HOUR_STEPS = [1, 2, 3, 4, 6, 12];
const DAY_STEPS = [1, 2, 3, 7, 14, 21, 30];

/** Data on both sides of 0 needs a tick at 0 and one on each side. */
const MIN_VALUE_TICK_COUNT = 3;

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
  /** The decimals that the tick labels need. */
  decimalCount: number;
}

interface TimeTicks {
  /** `hour` ticks are labelled with a time, and `day` ticks, which are midnights, with a date. */
  unit: 'hour' | 'day';
  times: EpochMs[];
}

/** An axis that contains `extent` and has ticks at 1, 2 or 5 times a power of ten, ends included. */
export function getValueAxis(
  extent: { min: number; max: number },
  metric: MetricKey,
  maxTickCount: number,
): ValueAxis {
  const definition = METRICS[metric];
  for (let exponent = -definition.displayDecimals; ; exponent += 1) {
    for (const factor of VALUE_STEP_FACTORS) {
      const step = factor * 10 ** exponent;
      // A constant series gets a step on each side, within the metric's valid range.
      const padding = extent.min === extent.max ? step : 0;
      const low = extent.min - padding < definition.min ? extent.min : extent.min - padding;
      const high = extent.max + padding > definition.max ? extent.max : extent.max + padding;
      // The tolerance allows for floating-point error: 0.3 / 0.1 is 2.9999999999999996.
      const firstIndex = Math.floor(low / step + 1e-9);
      const lastIndex = Math.ceil(high / step - 1e-9);
      const tickCount = lastIndex - firstIndex + 1;
      if (tickCount > Math.max(maxTickCount, MIN_VALUE_TICK_COUNT)) continue;

      const getTick = (index: number): number => roundToStoredPrecision(index * step);
      return {
        min: getTick(firstIndex),
        max: getTick(lastIndex),
        ticks: Array.from({ length: tickCount }, (_, index) => getTick(firstIndex + index)),
        decimalCount: Math.max(0, -exponent),
      };
    }
  }
}

function listTickTimes(range: TimeRange, getTick: (index: number) => DateTime): EpochMs[] {
  const times = new Set<EpochMs>();
  for (let index = 0, time = -Infinity; time < range.endTime; index += 1) {
    time = getTick(index).toMillis();
    if (isInRange(time, range)) times.add(time);
  }
  return [...times];
}

/** About `maxTickCount` ticks or fewer, at round times of the clock in `timezone`. */
export function getTimeTicks(range: TimeRange, timezone: string, maxTickCount: number): TimeTicks {
  const minStepMs = (range.endTime - range.startTime) / maxTickCount;
  const rangeStart = DateTime.fromMillis(range.startTime, { zone: timezone });
  const getMidnight = (days: number): DateTime => rangeStart.plus({ days }).startOf('day');

  const stepHours = HOUR_STEPS.find((hours) => hours * HOUR_MS >= minStepMs);
  if (stepHours !== undefined) {
    const times = listTickTimes(range, (index) => {
      const hourCount = index * stepHours;
      return getMidnight(Math.floor(hourCount / 24)).set({ hour: hourCount % 24 });
    });
    return { unit: 'hour', times };
  }

  const minStepDays = Math.ceil(minStepMs / DAY_MS);
  const stepDays = DAY_STEPS.find((days) => days >= minStepDays) ?? minStepDays;
  const firstDay = getMidnight(0).toMillis() < range.startTime ? 1 : 0;
  const times = listTickTimes(range, (index) => getMidnight(firstDay + index * stepDays));
  return { unit: 'day', times };
}
