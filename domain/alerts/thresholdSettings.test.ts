import { buildThreshold } from '@/test/builders/alerts';

import {
  applyLimitEdit,
  applyThresholdInput,
  areThresholdsEqual,
  canOpenAlert,
} from './thresholdSettings';

describe('applyThresholdInput', () => {
  const stored = buildThreshold({ nightLimits: { min: 15, max: 28 }, delayMin: 10 });
  const input = { metric: 'airTempC', min: 20, max: 36, enabled: true } as const;

  it('removes the optional fields that the input sets to null', () => {
    const result = applyThresholdInput(stored, { ...input, nightLimits: null, delayMin: null });

    expect(result).toEqual({ ...input, nightLimits: null, delayMin: null });
  });

  it('rounds limits to three decimals', () => {
    expect(applyThresholdInput(stored, { ...input, max: 36.12345 }).max).toBe(36.123);
  });

  it('stores a delay of 0 as null', () => {
    expect(applyThresholdInput(stored, { ...input, delayMin: 0 }).delayMin).toBeNull();
  });
});

describe('areThresholdsEqual', () => {
  it.each([
    [{}, true],
    [{ min: null }, false],
    [{ max: 35 }, false],
    [{ enabled: false }, false],
    [{ delayMin: 10 }, false],
    [{ nightLimits: { min: null, max: null } }, false],
  ])('after the change %j returns %s', (overrides, expected) => {
    expect(areThresholdsEqual(buildThreshold(), buildThreshold(overrides))).toBe(expected);
  });
});

describe('applyLimitEdit', () => {
  const disabledThreshold = buildThreshold({ min: null, max: 34, enabled: false });

  it.each([{ min: 0 }, { nightLimits: { min: null, max: 28 } }])(
    'turns alerting on when the bound %j is entered',
    (edit) => {
      expect(applyLimitEdit(disabledThreshold, edit).enabled).toBe(true);
    },
  );

  it.each([{ max: 35 }, { max: null }])('leaves alerting off after the edit %j', (edit) => {
    expect(applyLimitEdit(disabledThreshold, edit).enabled).toBe(false);
  });

  it('limits a new minimum for light to the day hours', () => {
    const threshold = buildThreshold({ metric: 'lightLux', min: null, max: 90_000 });

    expect(applyLimitEdit(threshold, { min: 5000 }).nightLimits).toEqual({
      min: null,
      max: 90_000,
    });
  });

  it('keeps an all-day minimum for light when its value changes', () => {
    const threshold = buildThreshold({ metric: 'lightLux', min: 4000, max: null });

    expect(applyLimitEdit(threshold, { min: 5000 }).nightLimits).toBeNull();
  });

  it('adds no night limits for the minimum of another metric', () => {
    expect(applyLimitEdit(disabledThreshold, { min: 18 }).nightLimits).toBeNull();
  });
});

describe('canOpenAlert', () => {
  it.each([
    [{}, true],
    [{ enabled: false }, false],
    [{ min: null, max: null }, false],
    [{ min: null, max: null, nightLimits: { min: 0, max: null } }, true],
  ])('for %j returns %s', (overrides, expected) => {
    expect(canOpenAlert(buildThreshold(overrides))).toBe(expected);
  });
});
