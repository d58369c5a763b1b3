import { OFFLINE_TIMEOUT_MS, SENSOR_FAULT_READING_COUNT } from '../../devices/deviceStatus';
import { getMetricValue, type MetricKey } from '../../metrics';
import { mergePeriods, sumDurationsMs } from '../../periods';
import type { Reading } from '../../readings/types';
import { DAY_MS, HOUR_MS, type EpochMs, type TimeRange } from '../../time';
import { applyCommandResult } from '../commands/commandResults';
import { getCurrentRun } from '../equipment/equipmentRuns';
import { INITIAL_EQUIPMENT_CONTROL_STATE, type Equipment } from '../equipment/types';
import { evaluateEquipment } from '../evaluation/evaluateEquipment';
import type { EvaluationInput, SourceSample } from '../evaluation/evaluationInput';
import { getNextSensorRuleState } from '../evaluation/sensorRuleState';
import { getRuleState } from './ruleStates';
import type { SensorRule, SensorRuleSettings } from './types';

export const PREVIEW_RANGE_MS = 7 * DAY_MS;
/** This many starts within one hour wear a motor or relay. */
const RAPID_CYCLING_START_COUNT = 4;

interface RulePreviewInput {
  settings: SensorRuleSettings;
  equipment: Equipment;
  /** The source device's readings, in time order. */
  readings: readonly Reading[];
  timezone: string;
  range: TimeRange;
}

export interface RulePreview {
  /** When the equipment would have been on. For an "off" rule, that is by its reverse action. */
  periods: TimeRange[];
  runCount: number;
  totalRunMs: number;
  maxStartsPerHour: number;
  isRapidCycling: boolean;
}

interface TimedSample {
  time: EpochMs;
  sample: SourceSample;
}

/** The samples that ingest and offline detection would have passed to the evaluator. */
function listSamples(
  readings: readonly Reading[],
  metric: MetricKey,
  range: TimeRange,
): TimedSample[] {
  const samples: TimedSample[] = [];
  let nullCount = 0;
  for (const [index, reading] of readings.entries()) {
    const value = getMetricValue(reading, metric);
    nullCount = value === null ? nullCount + 1 : 0;
    const isFaulty = nullCount >= SENSOR_FAULT_READING_COUNT;
    samples.push({
      time: reading.ts,
      sample: isFaulty ? { status: 'sensorFault' } : { status: 'online', value },
    });

    const offlineAt = reading.ts + OFFLINE_TIMEOUT_MS;
    if (offlineAt < (readings[index + 1]?.ts ?? Infinity)) {
      samples.push({ time: offlineAt, sample: { status: 'sourceOffline' } });
    }
  }
  return samples.filter(({ time }) => time >= range.startTime && time < range.endTime);
}

/** Runs the evaluator with this rule alone, against a controller that confirms each command at once. */
function simulateRuns(input: RulePreviewInput): TimeRange[] {
  const { settings, readings, timezone, range } = input;
  const { orgId, greenhouseId } = input.equipment;
  const metadata = {
    id: 'preview',
    orgId,
    greenhouseId,
    createdAt: range.startTime,
    lastFiredAt: null,
  };
  const rule: SensorRule = { ...settings, ...metadata, enabled: true, defaultSource: null };
  let equipment: Equipment = {
    ...input.equipment,
    ...INITIAL_EQUIPMENT_CONTROL_STATE,
    stateSince: range.startTime,
  };
  const runs: (TimeRange | null)[] = [];

  function createInput(now: EpochMs, samples: EvaluationInput['samples']): EvaluationInput {
    return { equipment, rules: [rule], samples, canRetry: true, timezone, now };
  }

  function applyEvaluation(evaluationInput: EvaluationInput): void {
    const update = evaluateEquipment(evaluationInput);
    equipment = update.equipment;
    if (update.issuedCommand === null) return;
    runs.push(getCurrentRun(equipment, evaluationInput.now));
    equipment = applyCommandResult(equipment, update.issuedCommand, 'done', evaluationInput.now);
  }

  function evaluateDeadlines(endTime: EpochMs): void {
    while (equipment.dueAt !== null && equipment.dueAt <= endTime) {
      applyEvaluation(createInput(equipment.dueAt, {}));
    }
  }

  for (const { time, sample } of listSamples(readings, settings.metric, range)) {
    evaluateDeadlines(time);
    const evaluationInput = createInput(time, { [rule.id]: sample });
    // No command fails here, so a sample that leaves the rule's state unchanged has no effect.
    if (getNextSensorRuleState(rule, evaluationInput) !== getRuleState(equipment, rule.id)) {
      applyEvaluation(evaluationInput);
    }
  }
  evaluateDeadlines(range.endTime);
  return [...runs, getCurrentRun(equipment, range.endTime)].filter((run) => run !== null);
}

function getMaxStartsPerHour(periods: readonly TimeRange[]): number {
  let recentStartTimes: EpochMs[] = [];
  let maxStartCount = 0;
  for (const { startTime } of periods) {
    recentStartTimes = [
      ...recentStartTimes.filter((time) => startTime - time < HOUR_MS),
      startTime,
    ];
    maxStartCount = Math.max(maxStartCount, recentStartTimes.length);
  }
  return maxStartCount;
}

export function previewRule(input: RulePreviewInput): RulePreview {
  const periods = mergePeriods(simulateRuns(input));
  const maxStartsPerHour = getMaxStartsPerHour(periods);
  return {
    periods,
    runCount: periods.length,
    totalRunMs: sumDurationsMs(periods),
    maxStartsPerHour,
    isRapidCycling: maxStartsPerHour >= RAPID_CYCLING_START_COUNT,
  };
}
