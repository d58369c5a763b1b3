import { buildDevice, buildReading } from '@/test/builders/devices';
import { buildGreenhouse } from '@/test/builders/organisation';

import { GREENHOUSE_TYPES } from '../greenhouses/types';
import { CROPS, getPresetThresholds } from './cropPresets';
import { evaluateThresholds } from './evaluateAlerts';
import { getThresholdSettings } from './thresholdSettings';
import { validateThreshold } from './validateThreshold';

const presets = CROPS.flatMap((crop) => GREENHOUSE_TYPES.map((type) => ({ crop, type })));

describe('getPresetThresholds', () => {
  it.each(presets)('returns valid thresholds for $type $crop', ({ crop, type }) => {
    const errors = getPresetThresholds(crop, type).map(validateThreshold);

    expect(errors.flatMap(Object.values)).toEqual([]);
  });

  it.each([
    ['lettuce', 'airTempC', 18, 22],
    ['lettuce', 'soilPh', 5.9, 6.7],
    ['lettuce', 'soilEcMsCm', 1.6, 2],
    ['tomato', 'airTempC', 17, 27],
    ['tomato', 'soilPh', 5.5, 6.5],
    ['tomato', 'soilEcMsCm', 2.4, 2.4],
    ['melon', 'airTempC', 18, 30],
    ['melon', 'soilPh', 6, 6.8],
    ['melon', 'soilEcMsCm', 1.5, 2.5],
    ['strawberry', 'airTempC', 10, 24],
    ['strawberry', 'soilPh', 5.5, 6],
    ['strawberry', 'soilEcMsCm', 1, 1],
    ['orchid', 'airTempC', 16, 29],
    ['orchid', 'soilPh', 5.5, 6.5],
    ['orchid', 'soilEcMsCm', 0.8, 1.2],
  ] as const)('encloses the %s target for %s, %d to %d', (crop, metric, targetMin, targetMax) => {
    const { min, max } = getThresholdSettings(getPresetThresholds(crop, 'hydroponic'), metric);

    expect(min).toBeLessThan(targetMin);
    expect(max).toBeGreaterThan(targetMax);
  });

  describe.each([
    { localTime: '14:00', airTempC: 33, airHumidityPct: 50 },
    { localTime: '03:00', airTempC: 27, airHumidityPct: 99 },
  ])('in ordinary Thai weather at $localTime', ({ localTime, ...airValues }) => {
    const reading = buildReading({
      ...airValues,
      ts: Date.parse(`2027-01-11T${localTime}+07:00`),
      soilPh: 6.2,
      soilEcMsCm: 0.3,
      lightLux: 0,
    });

    it.each(CROPS)('finds no violation for %s in soil', (crop) => {
      const thresholds = getPresetThresholds(crop, 'soil');
      const input = { greenhouse: buildGreenhouse(), thresholds, device: buildDevice() };

      expect(evaluateThresholds(input, reading).violations).toEqual({});
    });
  });

  it.each([
    ['soil', 25],
    ['hydroponic', null],
  ] as const)('gives %s melon a minimum soil moisture of %s', (type, expected) => {
    const thresholds = getPresetThresholds('melon', type);

    expect(getThresholdSettings(thresholds, 'soilMoisturePct').min).toBe(expected);
  });
});
