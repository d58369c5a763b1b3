import { buildDevice, buildDeviceWithFault } from '@/test/builders/devices';

import {
  applyCalibration,
  estimateReceivedValue,
  needsMicrosiemensConversion,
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

const microsiemensDevice = buildDeviceWithFault('soilEcMsCm', 'looksLikeMicrosiemens', 1400);

describe('needsMicrosiemensConversion', () => {
  it('is true when an uncalibrated EC looks like µS/cm', () => {
    expect(needsMicrosiemensConversion(microsiemensDevice)).toBe(true);
  });

  it('is false between the calibration and the next reading', () => {
    const calibrations = { soilEcMsCm: { scale: 0.001, offset: 0 } };

    expect(needsMicrosiemensConversion({ ...microsiemensDevice, calibrations })).toBe(false);
  });
});

describe('estimateReceivedValue', () => {
  it('reverses the calibration of a stored value', () => {
    const device = buildDevice({ calibrations: { soilPh: { scale: 2, offset: 0.4 } } });

    expect(estimateReceivedValue(device, 'soilPh')).toBe(3);
  });

  it('returns the number of a rejected value', () => {
    expect(estimateReceivedValue(microsiemensDevice, 'soilEcMsCm')).toBe(1400);
  });
});
