import { parseMetrics } from './parseMetrics';

describe('parseMetrics', () => {
  describe.each([
    ['airTempC', -20, 70],
    ['airHumidityPct', 0, 100],
    ['soilMoisturePct', 0, 100],
    ['soilPh', 0, 14],
    ['soilEcMsCm', 0, 20],
    ['lightLux', 0, 200_000],
  ] as const)('%s', (metric, min, max) => {
    it.each([min, max])('keeps %d', (value) => {
      expect(parseMetrics({ [metric]: value }, {}).values[metric]).toBe(value);
    });

    it.each([min - 0.001, max + 0.001])('replaces %d with null', (value) => {
      expect(parseMetrics({ [metric]: value }, {}).values[metric]).toBeNull();
    });
  });

  it('compares with the range at three decimals', () => {
    expect(parseMetrics({ airHumidityPct: 100.0004 }, {}).values.airHumidityPct).toBe(100);
  });

  it('gives no warning for an absent or null metric', () => {
    expect(parseMetrics({ soilPh: null }, {}).warnings).toEqual([]);
  });

  it.each([
    [15, 'soilPh 15 is outside 0 to 14; stored as null'],
    ['nan', 'soilPh "nan" is not a number; stored as null'],
    [false, 'soilPh false is not a number; stored as null'],
  ])('names the field and the value %j in the warning', (soilPh, message) => {
    expect(parseMetrics({ soilPh }, {}).warnings).toEqual([{ field: 'soilPh', message }]);
  });

  it.each([
    [49, 'outOfRange'],
    [50, 'looksLikeMicrosiemens'],
    [20_000, 'looksLikeMicrosiemens'],
    [20_001, 'outOfRange'],
  ])('gives soilEcMsCm %d the reason %s', (soilEcMsCm, expected) => {
    expect(parseMetrics({ soilEcMsCm }, {}).faults.soilEcMsCm?.reason).toBe(expected);
  });

  it('keeps a value that calibration brings into range', () => {
    const { values } = parseMetrics(
      { soilEcMsCm: 1400 },
      { soilEcMsCm: { scale: 0.001, offset: 0 } },
    );

    expect(values.soilEcMsCm).toBe(1.4);
  });

  it('rejects a value that calibration takes out of range', () => {
    const { faults } = parseMetrics({ soilPh: 13.5 }, { soilPh: { scale: 1, offset: 1 } });

    expect(faults.soilPh).toEqual({ reason: 'outOfRange', receivedValue: 13.5 });
  });

  it('applies no offset to null', () => {
    const { values } = parseMetrics({ soilPh: null }, { soilPh: { scale: 1, offset: 1 } });

    expect(values.soilPh).toBeNull();
  });
});
