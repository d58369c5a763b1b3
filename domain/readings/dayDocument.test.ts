import fc from 'fast-check';

import { buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import {
  buildDayDocument,
  buildDayDocuments,
  buildDayDocumentWithReadings,
  buildReadings,
  DEVICE_SCOPE,
} from '@/test/builders/readings';

import { SENSOR_METRIC_KEYS } from '../metrics';
import { DAY_MS } from '../time';
import {
  decodeDayAsText,
  decodeDayDocument,
  MAX_READINGS_PER_DAY,
  mergeReadings,
} from './dayDocument';

const day = { ...DEVICE_SCOPE, dayStart: Date.parse('2027-01-11T00:00:00Z') };

/** Every offset and value has the most digits that it can have. */
function buildFullDay() {
  const readings = buildReadings(
    { startTime: NOW, count: MAX_READINGS_PER_DAY, intervalMs: 1 },
    () => ({
      airTempC: -19.98765432109876,
      airHumidityPct: 99.98765432109876,
      soilMoisturePct: 99.98765432109876,
      soilPh: 13.98765432109876,
      soilEcMsCm: 19.98765432109876,
      lightLux: 199_999.9876543211,
    }),
  );
  return buildDayDocumentWithReadings(readings);
}

describe('mergeReadings', () => {
  it('encodes a first reading in format version 1', () => {
    const { changedDocument } = mergeReadings(day, null, [buildReading({ soilPh: null })]);

    expect(changedDocument).toEqual({
      ...day,
      id: 'K7M4X9PA_2027-01-11',
      formatVersion: 1,
      rowCount: 1,
      rows: '[[18000000,28.5,70,55,null,1.82,52400]]',
      needsAggregation: true,
    });
  });

  it.each([28.5, 28.5004])('changes nothing for a repeat with airTempC %d', (airTempC) => {
    const result = mergeReadings(day, buildDayDocument(), [buildReading({ airTempC })]);

    expect(result).toEqual({ changedDocument: null, outcomes: ['unchanged'] });
  });

  it('reports the outcome of each reading at its index', () => {
    const readings = [
      buildReading({ ts: NOW + 1 }),
      buildReading(),
      buildReading({ soilPh: null }),
    ];

    const { outcomes } = mergeReadings(day, buildDayDocument(), readings);

    expect(outcomes).toEqual(['inserted', 'unchanged', 'replaced']);
  });

  it('marks an aggregated day again when a row is replaced', () => {
    const storedDocument = buildDayDocument({ needsAggregation: false });

    const { changedDocument } = mergeReadings(day, storedDocument, [buildReading({ soilPh: 7 })]);

    expect(changedDocument?.needsAggregation).toBe(true);
  });

  it.each([
    ['a new ts', NOW - 1, 'overDailyLimit'],
    ['a stored ts', NOW, 'replaced'],
  ])('at the daily limit, handles %s', (_description, ts, expected) => {
    expect(mergeReadings(day, buildFullDay(), [buildReading({ ts })]).outcomes).toEqual([expected]);
  });

  it('keeps a day at the limit with full-precision values under 1 MiB', () => {
    expect(Buffer.byteLength(JSON.stringify(buildFullDay()))).toBeLessThan(1024 * 1024);
  });

  it.each([day.dayStart - 1, day.dayStart + DAY_MS, NOW + 0.5])('rejects ts %d', (ts) => {
    expect(() => mergeReadings(day, null, [buildReading({ ts })])).toThrow(`ts ${ts}`);
  });

  it('keeps the last reading of each ts, in time order, for any order of arrival', () => {
    const readingArbitrary = fc
      .record({
        ts: fc.integer({ min: NOW, max: NOW + 20 }),
        airTempC: fc.option(fc.integer({ min: -20_000, max: 70_000 }).map((value) => value / 1000)),
      })
      .map(buildReading);

    fc.assert(
      fc.property(fc.array(readingArbitrary, { maxLength: 40 }), (readings) => {
        const document = readings.reduce(
          (stored, reading) => mergeReadings(day, stored, [reading]).changedDocument ?? stored,
          buildDayDocument(),
        );

        const lastByTime = new Map([buildReading(), ...readings].map((row) => [row.ts, row]));
        const expected = [...lastByTime.values()].sort((first, second) => first.ts - second.ts);
        expect(decodeDayDocument(document)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});

describe('createDayDocuments', () => {
  it('starts a document at UTC midnight', () => {
    const readings = buildReadings({ startTime: day.dayStart - 1, count: 2, intervalMs: 1 });

    const ids = buildDayDocuments(readings).map(({ id }) => id);

    expect(ids).toEqual(['K7M4X9PA_2027-01-10', 'K7M4X9PA_2027-01-11']);
  });
});

describe('decodeDayDocument', () => {
  it('names an unknown formatVersion', () => {
    expect(() => decodeDayDocument(buildDayDocument({ formatVersion: 2 }))).toThrow(
      'Document K7M4X9PA_2027-01-11 has formatVersion 2; expected 1',
    );
  });
});

describe('decodeDayAsText', () => {
  it.each([
    [SENSOR_METRIC_KEYS, ['-0.001,70,55,6.4,1.82,', ',70,55,,1.82,199999.999']],
    [
      ['airTempC', 'lightLux'],
      ['-0.001,', ',199999.999'],
    ],
  ] as const)('returns the cells of %j', (metrics, expectedCells) => {
    const document = buildDayDocumentWithReadings([
      buildReading({ airTempC: -0.001, lightLux: null }),
      buildReading({ ts: NOW + 1, airTempC: null, soilPh: null, lightLux: 199_999.999 }),
    ]);

    expect(decodeDayAsText(document, metrics)).toEqual([
      { ts: NOW, valueCells: expectedCells[0] },
      { ts: NOW + 1, valueCells: expectedCells[1] },
    ]);
  });
});
