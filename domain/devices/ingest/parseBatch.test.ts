import fc from 'fast-check';

import { buildDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { parseBatch } from './parseBatch';

const context = { device: buildDevice(), timezone: 'UTC', now: NOW };

describe('parseBatch', () => {
  it('sorts rows by ts', () => {
    const { rows } = parseBatch({}, [{ ts: NOW }, { ts: NOW - 1 }], context);

    expect(rows.map((row) => row.reading.ts)).toEqual([NOW - 1, NOW]);
  });

  it('keeps the last of two items with one ts', () => {
    const { rows } = parseBatch(
      {},
      [
        { ts: NOW, soilPh: 6 },
        { ts: NOW, soilPh: 7 },
      ],
      context,
    );

    expect(rows.map((row) => row.reading.soilPh)).toEqual([7]);
  });

  it.each([
    [{}, 'readings[1].ts'],
    [{ ts: 200 }, 'readings[1].ts'],
    [{ ts: 'soon' }, 'readings[1].ts'],
    [{ ts: '2028-01-01T00:00Z' }, 'readings[1].ts'],
    [{ ts: '2025-01-01T00:00Z' }, 'readings[1].ts'],
    [{ ts: NOW - 1, deviceId: 'OTHER' }, 'readings[1].deviceId'],
    [null, 'readings[1]'],
  ])('skips the item %j with a warning for %s', (item, field) => {
    expect(parseBatch({}, [{ ts: NOW }, item], context)).toMatchObject({
      rows: [{ reading: { ts: NOW } }],
      warnings: [{ field }],
    });
  });

  it('accepts a complete single message as an item', () => {
    const item = { deviceId: 'k7m4-x9pa', ts: NOW, soilPh: 6, ssid: 'Farm', rssi: -60 };

    expect(parseBatch({}, [item], context).warnings).toEqual([]);
  });

  it("prefers the batch's relayStates to an item's", () => {
    const { rows } = parseBatch(
      { relayStates: { 1: 'off' } },
      [{ ts: NOW, relayStates: { 1: 'on' } }],
      context,
    );

    expect(rows[0]?.status.relayStates).toEqual({ 1: 'off' });
  });

  it('lists skipped items before other warnings', () => {
    const { warnings } = parseBatch({}, [{ ts: NOW, soilPh: 15 }, {}], context);

    expect(warnings.map((warning) => warning.field)).toEqual([
      'readings[1].ts',
      'readings[0].soilPh',
    ]);
  });

  it('has no clockWarning when any row is fresh', () => {
    expect(parseBatch({}, [{ ts: NOW }, { ts: 200 }], context).clockWarning).toBeNull();
  });

  it('keeps a valid metric whatever the other fields hold', () => {
    const otherFields = fc.dictionary(
      fc.constantFrom('airTempC', 'ssid', 'rssi', 'relayStates', 'other'),
      fc.jsonValue(),
    );

    fc.assert(
      fc.property(otherFields, (fields) => {
        const { rows } = parseBatch(fields, [{ ...fields, ts: NOW, soilPh: 6.4 }], context);

        expect(rows[0]?.reading.soilPh).toBe(6.4);
      }),
      { seed: 1 },
    );
  });
});
