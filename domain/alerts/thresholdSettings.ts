import type { MetricKey } from '../metrics';
import type { ThresholdInput } from './contract';
import { areLimitsEqual } from './limits';
import type { Limits, ThresholdSettings } from './types';
import { roundLimits } from './validateThreshold';

/** Returns only the settings fields. A metric without a threshold has no limits and no alerts. */
export function getThresholdSettings(
  thresholds: ThresholdSettings[],
  metric: MetricKey,
): ThresholdSettings {
  const threshold = thresholds.find((candidate) => candidate.metric === metric);
  return {
    metric,
    min: threshold?.min ?? null,
    max: threshold?.max ?? null,
    enabled: threshold?.enabled ?? false,
    nightLimits: threshold?.nightLimits ?? null,
    delayMin: threshold?.delayMin ?? null,
  };
}

/** Optional fields that `input` omits keep their stored values. A delay of 0 is no delay. */
export function applyThresholdInput(
  stored: ThresholdSettings,
  input: ThresholdInput,
): ThresholdSettings {
  const { metric, enabled, nightLimits = stored.nightLimits, delayMin = stored.delayMin } = input;
  return {
    metric,
    ...roundLimits(input),
    enabled,
    nightLimits: nightLimits && roundLimits(nightLimits),
    delayMin: delayMin === 0 ? null : delayMin,
  };
}

export function areThresholdsEqual(first: ThresholdSettings, second: ThresholdSettings): boolean {
  return (
    areLimitsEqual(first, second) &&
    areLimitsEqual(first.nightLimits, second.nightLimits) &&
    first.enabled === second.enabled &&
    first.delayMin === second.delayMin
  );
}

function countBounds({ min, max, nightLimits }: ThresholdSettings): number {
  return [min, max, nightLimits?.min, nightLimits?.max].filter((limit) => typeof limit === 'number')
    .length;
}

/** True for a `lightLux` minimum that also applies at night, when 0 lux is normal. */
export function hasAllDayLightMinimum({ metric, min, nightLimits }: ThresholdSettings): boolean {
  return metric === 'lightLux' && min !== null && min > 0 && nightLimits === null;
}

/** Night limits start as the day limits, so that turning them on removes no alert. */
export function getInitialNightLimits({ metric, min, max }: ThresholdSettings): Limits {
  return { min: metric === 'lightLux' ? null : min, max };
}

/**
 * Entering a bound turns alerting on, and entering a minimum for light limits it to the day hours.
 * Editing or clearing a bound changes nothing else.
 */
export function applyLimitEdit(
  threshold: ThresholdSettings,
  edit: Partial<Pick<ThresholdSettings, 'min' | 'max' | 'nightLimits'>>,
): ThresholdSettings {
  const edited = { ...threshold, ...edit };
  if (countBounds(edited) > countBounds(threshold)) edited.enabled = true;
  if (hasAllDayLightMinimum(edited) && !hasAllDayLightMinimum(threshold)) {
    edited.nightLimits = getInitialNightLimits(edited);
  }
  return edited;
}

export function canOpenAlert(threshold: ThresholdSettings): boolean {
  return threshold.enabled && countBounds(threshold) > 0;
}
