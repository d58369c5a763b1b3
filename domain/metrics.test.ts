import { buildReading } from '@/test/builders/devices';

import { getMetricValue, isSensorMetric, roundToStoredPrecision } from './metrics';

describe('roundToStoredPrecision', () => {
  it.each([
    [28.499999618530273, 28.5],
    [1.2344, 1.234],
    [1.2346, 1.235],
    [-3.5, -3.5],
    [-0.0001, 0],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundToStoredPrecision(value)).toBe(expected);
  });
});

describe('getMetricValue', () => {
  it('reads a sensor metric', () => {
    expect(getMetricValue(buildReading({ soilPh: 6.2 }), 'soilPh')).toBe(6.2);
  });

  it('derives vpdKpa from airTempC and airHumidityPct', () => {
    expect(getMetricValue(buildReading({ airTempC: 30, airHumidityPct: 70 }), 'vpdKpa')).toBe(
      1.273,
    );
  });

  it.each(['airTempC', 'airHumidityPct'])('derives no vpdKpa when %s is null', (metric) => {
    expect(getMetricValue(buildReading({ [metric]: null }), 'vpdKpa')).toBeNull();
  });
});

describe('isSensorMetric', () => {
  it.each([
    ['lightLux', true],
    ['vpdKpa', false],
    ['toString', false],
  ])('for %s returns %s', (metric, expected) => {
    expect(isSensorMetric(metric)).toBe(expected);
  });
});
