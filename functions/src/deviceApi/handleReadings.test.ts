import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildReading } from '@/test/builders/devices';
import { GREENHOUSE_ID, NOW } from '@/test/builders/organisation';
import { addPairedDevice, type TestDevice } from '@/test/server/devices';
import { listReadings, storeReadings } from '@/test/server/readings';
import { createTestContext, type TestContext } from '@/test/server/testContext';

let context: TestContext;
let device: TestDevice;

beforeEach(async () => {
  context = await createTestContext();
  device = await addPairedDevice(context);
});

/** Readings that end at `NOW`, newest first. */
function buildPastReadings(count: number, intervalMs: number) {
  return Array.from({ length: count }, (_, index) =>
    buildReading({ ts: NOW - index * intervalMs }),
  );
}

describe('a single reading', () => {
  it('gets a reply with storedCount, warnings and serverTime', async () => {
    expect(await device.sendReading()).toEqual({
      status: 200,
      body: { storedCount: 1, warnings: [], serverTime: '2027-01-11T05:00:00.000Z' },
    });
  });

  it('updates the Device', async () => {
    await device.sendReading({ soilPh: 7, ssid: 'Shed', rssi: -71 });

    expect(await device.getDocument()).toMatchObject({
      latestReading: { soilPh: 7 },
      ssid: 'Shed',
      rssi: -71,
    });
  });

  it.each([
    ['28.5', 28.5],
    [-127, null],
    [85, null],
    ['nan', null],
    ['', null],
  ])('stores airTempC %j as %s and keeps the other metrics', async (airTempC, expected) => {
    await device.sendReading({ airTempC });

    expect(await listReadings(context)).toEqual([buildReading({ airTempC: expected })]);
  });

  it('gets a warning when soilEcMsCm looks like µS/cm', async () => {
    const reply = await device.sendReading({ soilEcMsCm: 1400 });

    expect(reply.body.warnings).toEqual([
      {
        field: 'soilEcMsCm',
        message:
          'soilEcMsCm 1400 is outside 0 to 20 and looks like µS/cm, not mS/cm; stored as null',
      },
    ]);
  });

  it.each([
    ['an unset clock at the receipt time', 200],
    ["a local time in the greenhouse's time zone", '2027-01-11T12:00:00'],
  ])('stores %s', async (_, ts) => {
    await device.sendReading({ ts });

    expect(await listReadings(context)).toMatchObject([{ ts: NOW }]);
  });

  it('writes one LogEntry for a fault that lasts several readings', async () => {
    await device.sendReading({ soilPh: 15 });
    context.advanceTime(3 * MINUTE_MS);

    await device.sendReading({ soilPh: 16 });

    expect(await context.listDocuments('logEntries')).toMatchObject([
      {
        action: 'rejectMetricValue',
        userId: null,
        detail: { metric: 'soilPh', reason: 'outOfRange', receivedValue: 15 },
      },
    ]);
  });
});

describe('a reading more than 5 minutes in the future', () => {
  it('is refused with the field and the value', async () => {
    expect(await device.sendReading({ ts: '2027-01-11T12:00:00Z' })).toEqual({
      status: 400,
      body: {
        error: {
          code: 'invalidTimestamp',
          message:
            'ts "2027-01-11T12:00:00Z" is more than 5 minutes after server time 2027-01-11T05:00:00.000Z',
        },
      },
    });
  });

  it('is not stored', async () => {
    await device.sendReading({ ts: NOW + HOUR_MS });

    expect(await listReadings(context)).toEqual([]);
  });

  it('sets the clock warning', async () => {
    await device.sendReading({ ts: NOW + HOUR_MS });

    expect(await device.getDocument()).toMatchObject({ clockWarning: 'ahead' });
  });
});

describe('a repeated ts', () => {
  beforeEach(async () => {
    await device.sendReading({ soilPh: 15 });
    context.advanceTime(MINUTE_MS);
  });

  it('leaves the Device unchanged when the values are identical', async () => {
    const expected = await device.getDocument();

    await device.sendReading({ ts: NOW, soilPh: 15 });

    expect(await device.getDocument()).toEqual(expected);
  });

  it('replaces the row when the values differ', async () => {
    await device.sendReading({ ts: NOW, soilPh: 7 });

    expect(await listReadings(context)).toEqual([buildReading({ soilPh: 7 })]);
  });
});

describe('a batch', () => {
  it('fills the history', async () => {
    const readings = buildPastReadings(500, 3 * MINUTE_MS).reverse();

    await device.sendBatch(readings);

    expect(await listReadings(context)).toEqual(readings);
  });

  it('opens no alert for a buffered value over a limit', async () => {
    await context.callFunction('updateThresholds', {
      greenhouseId: GREENHOUSE_ID,
      thresholds: [{ metric: 'airTempC', min: null, max: 35, enabled: true }],
    });
    context.advanceTime(2 * HOUR_MS);

    await device.sendBatch([{ ts: context.now - 3 * MINUTE_MS, airTempC: 40 }, { airTempC: 30 }]);

    expect(await context.listDocuments('alerts')).toEqual([]);
  });

  it('is refused with 501 readings', async () => {
    expect(await device.sendBatch(buildPastReadings(501, 1))).toMatchObject({
      status: 413,
      body: { error: { message: 'readings has 501 items; the limit is 500' } },
    });
  });

  it('is stored when it spans more days than one transaction holds', async () => {
    const reply = await device.sendBatch(buildPastReadings(20, DAY_MS));

    expect(reply.body.storedCount).toBe(20);
    expect(await listReadings(context)).toHaveLength(20);
  });

  it('is completed by a retry when only its newest days were stored', async () => {
    await device.sendBatch(buildPastReadings(8, DAY_MS));

    const reply = await device.sendBatch(buildPastReadings(10, DAY_MS));

    expect(reply.body.storedCount).toBe(2);
  });

  it('gets 20 warnings and the count of the others', async () => {
    const rows = buildPastReadings(30, 1).map((reading) => ({ ...reading, soilPh: 15 }));

    const reply = await device.sendBatch(rows);

    expect(reply.body.warnings.slice(20)).toEqual([
      { field: 'warnings', message: 'warnings omits 10 more' },
    ]);
  });
});

describe('the limit of 10,000 readings a day', () => {
  it.each([
    [9999, 200],
    [10_000, 429],
  ])('answers a new reading after %d with %d', async (storedCount, expected) => {
    await storeReadings(context, buildPastReadings(storedCount, 1));

    const reply = await device.sendReading({ ts: NOW + 1 });

    expect(reply.status).toBe(expected);
  });

  it('skips only the rows of the full day in a batch', async () => {
    await storeReadings(context, buildPastReadings(10_000, 1));

    const reply = await device.sendBatch([{ ts: NOW - DAY_MS }, { ts: NOW + 1 }]);

    expect(reply.body).toMatchObject({ storedCount: 1, warnings: [{ field: 'ts' }] });
  });
});
