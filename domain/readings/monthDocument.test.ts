import { buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import {
  buildDayDocument,
  buildDayDocumentWithReadings,
  buildMonthDocument,
  buildReadings,
} from '@/test/builders/readings';

import { DAY_MS } from '../time';
import { aggregateReadings } from './aggregation';
import { decodeMonthDocument, mergeDaysIntoMonth } from './monthDocument';

describe('mergeDaysIntoMonth', () => {
  it('encodes a first day in format version 1', () => {
    const day = buildDayDocumentWithReadings([
      buildReading({ airTempC: 30, soilPh: null, lightLux: 0 }),
    ]);

    expect(mergeDaysIntoMonth(null, [day], 'Asia/Bangkok')).toMatchObject({
      id: 'K7M4X9PA_2027-01',
      monthStart: Date.parse('2027-01-01T00:00:00Z'),
      formatVersion: 1,
      rows: '[[10,300,[1,30,30,30],[1,70,70,70],[1,55,55,55],null,[1,1.82,1.82,1.82],[1,0,0,0],[1,1.273,1.273,1.273]]]',
    });
  });

  it('changes nothing when a day is merged again', () => {
    const month = buildMonthDocument();

    expect(mergeDaysIntoMonth(month, [buildDayDocument()], 'Asia/Bangkok')).toEqual(month);
  });

  it('inserts an earlier day before the stored days', () => {
    const day = buildDayDocumentWithReadings([buildReading({ ts: NOW - DAY_MS })]);

    const month = mergeDaysIntoMonth(buildMonthDocument(), [day], 'Asia/Bangkok');

    expect(decodeMonthDocument(month).map((hour) => hour.hourStart)).toEqual([NOW - DAY_MS, NOW]);
  });

  it("keeps the other day's part of an hour that spans UTC midnight", () => {
    const readings = buildReadings({ startTime: Date.parse('2027-01-10T23:30:00Z'), count: 20 });
    const firstDay = buildDayDocumentWithReadings(readings.slice(0, 10));
    const secondDay = buildDayDocumentWithReadings(readings.slice(10));
    const storedMonth = mergeDaysIntoMonth(null, [firstDay], 'Asia/Kolkata');

    const month = mergeDaysIntoMonth(storedMonth, [secondDay], 'Asia/Kolkata');

    expect(decodeMonthDocument(month)).toEqual(aggregateReadings(readings, 'Asia/Kolkata'));
  });

  it('does not duplicate a day after a change of time zone', () => {
    const month = mergeDaysIntoMonth(buildMonthDocument(), [buildDayDocument()], 'Asia/Kathmandu');

    expect(decodeMonthDocument(month)).toHaveLength(1);
  });
});

describe('decodeMonthDocument', () => {
  it('names an unknown formatVersion', () => {
    expect(() => decodeMonthDocument(buildMonthDocument({ formatVersion: 2 }))).toThrow(
      'Document K7M4X9PA_2027-01 has formatVersion 2; expected 1',
    );
  });
});
