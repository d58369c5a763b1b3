import { formatLimitWithUnit, formatMetricValue, formatMetricValueWithUnit } from './numberFormat';

describe('formatMetricValue', () => {
  it.each([
    ['airTempC', 29, '29.0'],
    ['airTempC', -3.54, '−3.5'],
    ['airTempC', -0.04, '0.0'],
    ['airHumidityPct', 67.5, '68'],
    ['lightLux', 200_000, '200,000'],
    ['lightLux', 0, '0'],
    ['soilEcMsCm', 0.9, '0.90'],
    ['soilPh', null, '—'],
  ] as const)('formats %s %p as %s', (metric, value, expected) => {
    expect(formatMetricValue(metric, value)).toBe(expected);
  });
});

describe('formatMetricValueWithUnit', () => {
  it.each([
    ['airTempC', 34.6, '34.6\u00A0°C'],
    ['soilPh', 6.4, '6.4'],
    ['lightLux', null, '—'],
  ] as const)('formats %s %p as %s', (metric, value, expected) => {
    expect(formatMetricValueWithUnit(metric, value)).toBe(expected);
  });
});

describe('formatLimitWithUnit', () => {
  it.each([
    [34, '34\u00A0°C'],
    [34.125, '34.125\u00A0°C'],
    [-20, '−20\u00A0°C'],
  ])('keeps exactly the decimals of %d', (limit, expected) => {
    expect(formatLimitWithUnit('airTempC', limit)).toBe(expected);
  });
});
