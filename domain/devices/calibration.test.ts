import {
  applyCalibration,
  IDENTITY_CALIBRATION,
  UNIT_CONVERSIONS,
  validateCalibration,
} from './calibration';

describe('validateCalibration', () => {
  it.each([
    [1, 0, {}],
    [-0.05, 160, {}],
    [1_000_000, -1_000_000, {}],
    [0, 0, { scale: 'scaleIsZero' }],
    [1_000_001, 0, { scale: 'scaleOutOfRange' }],
    [NaN, 0, { scale: 'scaleOutOfRange' }],
    [1, -1_000_001, { offset: 'offsetOutOfRange' }],
    [1, NaN, { offset: 'offsetOutOfRange' }],
  ])('for scale %d and offset %d returns %j', (scale, offset, expected) => {
    expect(validateCalibration({ scale, offset })).toEqual(expected);
  });
});

describe('applyCalibration', () => {
  it('applies the scale before the offset', () => {
    expect(applyCalibration(10, { scale: 2, offset: -1.5 })).toBe(18.5);
  });

  it.each([
    ['soilEcMsCm', 1400, 1.4],
    ['lightLux', 52.4, 52_400],
  ] as const)('converts the unit of %s from %d to %d', (metric, receivedValue, expected) => {
    const calibration = UNIT_CONVERSIONS[metric];

    expect(applyCalibration(receivedValue, calibration)).toBe(expected);
  });
});
