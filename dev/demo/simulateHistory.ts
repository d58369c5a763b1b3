import type { EquipmentKind } from '@/domain/control/equipment/types';
import { isPastLimit, isPastReleaseValue } from '@/domain/control/rules/ruleSettings';
import { listSchedulePeriods } from '@/domain/control/rules/schedules';
import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { getMetricValue } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/types';
import { MINUTE_MS, type EpochMs, type TimeRange } from '@/domain/time';

import type { ClimateModel } from '../simulator/ClimateModel';
import type { EquipmentScenario, GreenhouseScenario, HistorySample } from './types';

type RunPredicate = (reading: Reading) => boolean;

function listSampleTimes({ startTime, endTime }: TimeRange): EpochMs[] {
  const sampleCount = Math.ceil((endTime - startTime) / READING_INTERVAL_MS);
  return Array.from({ length: sampleCount }, (_, index) => startTime + index * READING_INTERVAL_MS);
}

function listManualRuns({ userActions }: GreenhouseScenario, kind: EquipmentKind): TimeRange[] {
  return userActions
    .filter((action) => action.type === 'runEquipment')
    .filter((action) => action.kind === kind)
    .map(({ time, durationMin }) => ({ startTime: time, endTime: time + durationMin * MINUTE_MS }));
}

function createRunPredicate(
  scenario: GreenhouseScenario,
  equipment: EquipmentScenario,
  range: TimeRange,
): RunPredicate {
  const rule = { ...equipment.rule, equipmentId: equipment.kind };
  const scheduledRuns =
    rule.kind === 'schedule' ? listSchedulePeriods(rule, scenario.settings.timezone, range) : [];
  const timedRuns = [...scheduledRuns, ...listManualRuns(scenario, equipment.kind)];
  const runningTimes = new Set(timedRuns.flatMap(listSampleTimes));
  let isTriggered = false;

  return (reading) => {
    if (rule.kind === 'sensor') {
      const value = getMetricValue(reading, rule.metric) ?? rule.value;
      isTriggered = isTriggered ? !isPastReleaseValue(rule, value) : isPastLimit(rule, value);
    }
    return isTriggered || runningTimes.has(reading.ts);
  };
}

/** Advances `climate` through `range`, with the equipment following its rules and acting on it. */
export function simulateHistory(
  scenario: GreenhouseScenario,
  climate: ClimateModel,
  range: TimeRange,
): HistorySample[] {
  const equipment = scenario.equipment.map((item) => ({
    kind: item.kind,
    shouldRun: createRunPredicate(scenario, item, range),
  }));
  let runningKinds: EquipmentKind[] = [];

  return listSampleTimes(range).map((ts) => {
    climate.advanceTo(ts, runningKinds);
    const reading = { ts, ...climate.getValues() };
    const isOnline = !scenario.outages.some(
      ({ startTime, endTime }) => ts >= startTime && ts < endTime,
    );
    runningKinds = isOnline
      ? equipment.filter(({ shouldRun }) => shouldRun(reading)).map(({ kind }) => kind)
      : runningKinds.filter((kind) => kind !== 'pump');
    return { reading, runningKinds, isOnline };
  });
}

/** A run that is still in progress is left out, because the Equipment document holds it. */
export function listFinishedRuns(samples: HistorySample[], kind: EquipmentKind): TimeRange[] {
  const runs: TimeRange[] = [];
  let startTime: EpochMs | null = null;
  for (const { reading, runningKinds } of samples) {
    if (runningKinds.includes(kind)) {
      startTime ??= reading.ts;
    } else if (startTime !== null) {
      runs.push({ startTime, endTime: reading.ts });
      startTime = null;
    }
  }
  return runs;
}
