import { getEffectiveLimits, getViolatedLimit } from '@/domain/alerts/limits';
import type { ThresholdSettings } from '@/domain/alerts/types';
import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { DEFAULT_DAY_HOURS } from '@/domain/greenhouses/types';
import { getMetricValue } from '@/domain/metrics';
import { MINUTE_MS } from '@/domain/time';

import type { GreenhouseScenario, HistorySample } from './types';

function isViolated(
  threshold: ThresholdSettings,
  { reading }: HistorySample,
  timezone: string,
): boolean {
  const limits = getEffectiveLimits(
    threshold,
    { timezone, dayHours: DEFAULT_DAY_HOURS },
    reading.ts,
  );
  const value = getMetricValue(reading, threshold.metric);
  return value !== null && getViolatedLimit(value, limits) !== null;
}

/** Two consecutive samples with the same key cause no command and no change of an alert. */
function getStateKey(
  scenario: GreenhouseScenario,
  samples: HistorySample[],
  index: number,
): string {
  const thresholdStates = scenario.thresholds.map((threshold) => {
    const delaySampleCount = Math.ceil(
      ((threshold.delayMin ?? 0) * MINUTE_MS) / READING_INTERVAL_MS,
    );
    const violations = samples
      .slice(Math.max(0, index - delaySampleCount), index + 1)
      .map((sample) => isViolated(threshold, sample, scenario.settings.timezone));
    return { isViolated: violations.at(-1), isDelayElapsed: violations.every(Boolean) };
  });
  return JSON.stringify([samples[index]?.runningKinds, samples[index]?.isOnline, thresholdStates]);
}

/**
 * Sending every reading through the handlers would take hours, so this keeps only the
 * samples at which something happens, and the first sample of each outage.
 */
export function selectReplaySamples(
  scenario: GreenhouseScenario,
  history: HistorySample[],
): HistorySample[] {
  const samples = history.filter(({ reading }) => reading.ts >= scenario.replayStartTime);
  const stateKeys = samples.map((_, index) => getStateKey(scenario, samples, index));
  const hasSensorPump = scenario.equipment.some(
    ({ kind, rule }) => kind === 'pump' && rule.kind === 'sensor',
  );
  return samples.filter(({ reading, runningKinds, isOnline }, index) => {
    if (!isOnline) return samples[index - 1]?.isOnline;
    const hasStateChanged = stateKeys[index] !== stateKeys[index - 1];
    const isLastOnline = !samples[index + 1]?.isOnline;
    const hasUserAction = scenario.userActions.some(({ time }) => time === reading.ts);
    // The controller would stop such a pump after `offlineTimeoutSeconds` without a request.
    const needsServerContact = hasSensorPump && runningKinds.includes('pump');
    return hasStateChanged || isLastOnline || hasUserAction || needsServerContact;
  });
}
