import { buildThreshold } from '@/test/builders/alerts';

import { validateDayHours, validateThreshold } from './validateThreshold';

describe('validateThreshold', () => {
  it.each([
    { min: 33.999, max: 34 },
    { min: -20, max: 70 },
    { min: null, max: null },
    { nightLimits: { min: null, max: null } },
    { delayMin: 0 },
    { delayMin: 720 },
  ])('accepts %j', (overrides) => {
    expect(validateThreshold(buildThreshold(overrides))).toEqual({});
  });

  it.each([
    [{ min: 34, max: 34 }, { min: 'minNotBelowMax' }],
    [{ min: 35, max: 34 }, { min: 'minNotBelowMax' }],
    [{ min: 34, max: 34.0004 }, { min: 'minNotBelowMax' }],
    [{ min: -20.001 }, { min: 'outOfRange' }],
    [{ max: 70.001 }, { max: 'outOfRange' }],
    [{ max: NaN }, { max: 'outOfRange' }],
    [{ nightLimits: { min: 20, max: 20 } }, { nightMin: 'minNotBelowMax' }],
    [{ nightLimits: { min: -21, max: 71 } }, { nightMin: 'outOfRange', nightMax: 'outOfRange' }],
    [{ delayMin: -1 }, { delayMin: 'delayInvalid' }],
    [{ delayMin: 1.5 }, { delayMin: 'delayInvalid' }],
    [{ delayMin: 721 }, { delayMin: 'delayInvalid' }],
  ])('rejects %j with %j', (overrides, expected) => {
    expect(validateThreshold(buildThreshold(overrides))).toEqual(expected);
  });
});

describe('validateDayHours', () => {
  it.each([
    ['06:00', '18:00', null],
    ['22:00', '10:00', null],
    ['06:00', '06:00', 'timesEqual'],
    ['06:00', '24:00', 'timeInvalid'],
    ['', '18:00', 'timeInvalid'],
  ])('for "%s" to "%s" returns %s', (from, to, expected) => {
    expect(validateDayHours({ from, to })).toBe(expected);
  });
});
