import { parse } from 'csv-parse/sync';

import { DAY_MS } from '@/domain/time';
import { buildDevice, buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';
import { buildReadings } from '@/test/builders/readings';
import { exportAllPages, storeReadings } from '@/test/server/readings';
import { createTestContext } from '@/test/server/testContext';

import { MAX_PAGE_BYTES } from './exportReadings';

const HEADER =
  '\uFEFFgreenhouse,device,timestamp,airTempC,airHumidityPct,soilMoisturePct,soilPh,soilEcMsCm,lightLux\r\n';

/** Each key of `readingsByDevice` is a device's ID and name. */
async function createContextWithReadings(readingsByDevice) {
  const context = await createTestContext();
  await Promise.all(
    Object.entries(readingsByDevice).flatMap(([deviceId, readings]) => [
      context.setDocument('devices', buildDevice({ id: deviceId, name: deviceId })),
      storeReadings(context, readings, { deviceId }),
    ]),
  );
  return context;
}

async function exportRecords(context, overrides = {}) {
  const { csv } = await exportAllPages(context, overrides);
  return parse(csv, { bom: true, columns: true });
}

describe('exportReadings', () => {
  it('returns a BOM, the header, local timestamps and an empty cell for null', async () => {
    const reading = buildReading({ airTempC: -3.5, soilPh: null, lightLux: 0 });
    const context = await createContextWithReadings({ A: [reading] });

    const { csv } = await exportAllPages(context);

    expect(csv).toBe(`${HEADER}Melon House,A,2027-01-11T12:00:00+07:00,-3.5,70,55,,1.82,0\r\n`);
  });

  it('returns only the header for a range without readings', async () => {
    const { pages } = await exportAllPages(await createTestContext());

    expect(pages).toEqual([{ csv: HEADER, nextCursor: null, rowCount: 0, completedFraction: 1 }]);
  });

  it('returns the chosen metrics in the fixed column order', async () => {
    const context = await createContextWithReadings({ A: [buildReading({ airTempC: 30 })] });

    const [record] = await exportRecords(context, { metrics: ['vpdKpa', 'lightLux', 'soilPh'] });

    expect(Object.entries(record).slice(3)).toEqual([
      ['soilPh', '6.4'],
      ['lightLux', '52400'],
      ['vpdKpa', '1.273'],
    ]);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['A, "B"', 'A, "B"'],
    ['โรงเรือน 1', 'โรงเรือน 1'],
  ])('keeps the name %s as text in its own cell', async (name, expected) => {
    const context = await createContextWithReadings({ A: [buildReading()] });
    await context.setDocument('greenhouses', buildGreenhouse({ name }));
    await context.setDocument('devices', buildDevice({ id: 'A', name }));

    expect(await exportRecords(context)).toMatchObject([
      { greenhouse: expected, device: expected },
    ]);
  });

  it.each([
    ['2027-01-11T05:00:00Z', '2027-01-11T05:00:01Z'],
    ['2027-01-11T12:00:00', '2027-01-11T12:00:01'],
  ])('includes startTime %s and excludes endTime %s', async (startTime, endTime) => {
    const readings = buildReadings({ startTime: NOW - 1000, count: 3, intervalMs: 1000 });
    const context = await createContextWithReadings({ A: readings });

    const records = await exportRecords(context, { startTime, endTime });

    expect(records).toMatchObject([{ timestamp: '2027-01-11T12:00:00+07:00' }]);
  });

  it('orders rows by time across devices and days', async () => {
    const context = await createContextWithReadings({
      A: [NOW - 1, NOW + DAY_MS].map((ts) => buildReading({ ts })),
      B: [NOW - 2, NOW].map((ts) => buildReading({ ts })),
    });

    const records = await exportRecords(context);

    expect(records.map((record) => record.device)).toEqual(['B', 'A', 'B', 'A']);
  });

  it('includes a removed device', async () => {
    const context = await createContextWithReadings({ A: [buildReading()] });
    await context.setDocument(
      'devices',
      buildDevice({ id: 'A', name: 'Old probe', removedAt: NOW }),
    );

    expect(await exportRecords(context)).toMatchObject([{ device: 'Old probe' }]);
  });

  it('excludes other greenhouses', async () => {
    const context = await createTestContext();
    await storeReadings(context, [buildReading()], { greenhouseId: 'other-house' });

    expect(await exportRecords(context)).toEqual([]);
  });

  it('accepts 365 days', async () => {
    const readings = buildReadings({
      startTime: NOW - 360 * DAY_MS,
      count: 41,
      intervalMs: 9 * DAY_MS,
    });
    const context = await createContextWithReadings({ A: readings });

    expect(await exportRecords(context, { startTime: '2026-01-13T00:00:00Z' })).toHaveLength(41);
  });

  it.each([
    [{ startTime: '2026-01-12T00:00:00Z' }, 'exportRangeTooLong'],
    [{ startTime: '2027-01-13T00:00:00Z' }, 'invalidInput'],
    [{ startTime: '2026-02-30T00:00:00Z' }, 'invalidInput'],
    [{ startTime: '12:00' }, 'invalidInput'],
    [{ metrics: [] }, 'invalidInput'],
    [{ metrics: ['co2'] }, 'invalidInput'],
  ])('refuses %j with %s', async (overrides, reason) => {
    const context = await createTestContext();

    await expect(exportAllPages(context, overrides)).rejects.toMatchObject({ details: { reason } });
  });

  it('returns each row once when a page ends among devices with equal ts', async () => {
    const readings = buildReadings(
      { startTime: NOW, count: 3200, intervalMs: 1000 },
      (lightLux) => ({ lightLux }),
    );
    const deviceIds = [...'ABCDEFGHI'];
    const context = await createContextWithReadings(
      Object.fromEntries(deviceIds.map((deviceId) => [deviceId, readings])),
    );

    const records = await exportRecords(context, { metrics: ['lightLux'] });

    const expected = readings.flatMap(({ lightLux }) =>
      deviceIds.map((id) => `Melon House ${id} ${lightLux}`),
    );
    expect(records.map((row) => `${row.greenhouse} ${row.device} ${row.lightLux}`)).toEqual(
      expected,
    );
  });

  it('limits the rows of a page when devices are at the daily cap', async () => {
    const readings = buildReadings({ startTime: NOW, count: 10_000, intervalMs: 1000 });
    const context = await createContextWithReadings({ A: readings, B: readings, C: readings });

    const { pages } = await exportAllPages(context);

    expect(pages.map((page) => page.rowCount)).toEqual([27_999, 2001]);
  });

  it('limits the bytes of a page when names are long', async () => {
    const name = '🌱'.repeat(60);
    const readings = buildReadings({ startTime: NOW, count: 8000, intervalMs: 1000 });
    const context = await createContextWithReadings({ A: readings });
    await context.setDocument('greenhouses', buildGreenhouse({ name }));
    await context.setDocument('devices', buildDevice({ id: 'A', name }));

    const { pages } = await exportAllPages(context);

    expect(Buffer.byteLength(pages[0].csv)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  });
});
