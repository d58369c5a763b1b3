import { calculateDewPointC, calculateLightIntegralMolM2, calculateVpdKpa } from './agronomy';

describe('calculateVpdKpa', () => {
  it.each([
    [30, 70, 1.273],
    [30, 100, 0],
  ])('at %d °C and %d%% returns %d', (airTempC, airHumidityPct, expected) => {
    expect(calculateVpdKpa(airTempC, airHumidityPct)).toBeCloseTo(expected, 3);
  });
});

describe('calculateDewPointC', () => {
  it.each([
    [30, 70, 23.93],
    [-5, 100, -5],
  ])('at %d °C and %d%% returns %d', (airTempC, airHumidityPct, expected) => {
    expect(calculateDewPointC(airTempC, airHumidityPct)).toBeCloseTo(expected, 2);
  });

  it('returns null at 0% humidity', () => {
    expect(calculateDewPointC(30, 0)).toBeNull();
  });
});

describe('calculateLightIntegralMolM2', () => {
  it('returns 15.98 for 20,000 lux during 12 hours', () => {
    expect(calculateLightIntegralMolM2(20_000, 12 * 3600)).toBeCloseTo(15.98, 2);
  });
});
