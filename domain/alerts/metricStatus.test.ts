import { getMetricStatus, getViolationDecimals } from './metricStatus';

describe('getMetricStatus', () => {
  it.each([
    [5.999, { level: 'red', bound: 'low', limit: 6 }],
    [6, { level: 'amber', bound: 'low', limit: 6 }],
    [6.08, { level: 'amber', bound: 'low', limit: 6 }],
    [6.081, { level: 'green' }],
    [6.719, { level: 'green' }],
    [6.72, { level: 'amber', bound: 'high', limit: 6.8 }],
    [6.8, { level: 'amber', bound: 'high', limit: 6.8 }],
    [6.801, { level: 'red', bound: 'high', limit: 6.8 }],
  ])('rates pH %d against 6 to 6.8 as %j', (value, expected) => {
    expect(getMetricStatus('soilPh', value, { min: 6, max: 6.8 })).toEqual(expected);
  });

  it.each([
    [37.999, { min: null, max: 40 }, 'green'],
    [38, { min: null, max: 40 }, 'amber'],
    [-9.5, { min: -10, max: null }, 'amber'],
    [-9.499, { min: -10, max: null }, 'green'],
  ])('rates %d against the single limit %j as %s', (value, limits, expected) => {
    expect(getMetricStatus('airTempC', value, limits).level).toBe(expected);
  });

  it.each([
    ['lightLux', 0, { min: 0, max: 80_000 }],
    ['airHumidityPct', 100, { min: 50, max: 100 }],
  ] as const)('has no amber at the edge of the valid range of %s', (metric, value, limits) => {
    expect(getMetricStatus(metric, value, limits)).toEqual({ level: 'green' });
  });

  it('is neutral without limits', () => {
    expect(getMetricStatus('airTempC', 30, { min: null, max: null })).toEqual({ level: 'neutral' });
  });

  it('is neutral for a null value', () => {
    expect(getMetricStatus('airTempC', null, { min: 18, max: 34 })).toEqual({ level: 'neutral' });
  });
});

describe('getViolationDecimals', () => {
  it.each([
    [90, 0],
    [84.499, 0],
    [84.5, 1],
    [85.1, 1],
    [84.95, 2],
    [85.004, 3],
  ])('shows humidity %d against a limit of 85 with %d decimals', (value, expected) => {
    expect(getViolationDecimals('airHumidityPct', value, 85)).toBe(expected);
  });
});
