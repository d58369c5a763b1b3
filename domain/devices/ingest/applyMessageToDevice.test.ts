import { buildDevice, buildPendingDevice, buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { HOUR_MS, MINUTE_MS } from '../../time';
import type { Device } from '../types';
import { applyMessageToDevice } from './applyMessageToDevice';
import { parseBatch } from './parseBatch';
import { parseSingleReading } from './parseSingleReading';
import type { Fields } from './types';

function applyReading(device: Device, fields: Fields, now = NOW) {
  const message = parseSingleReading(fields, { device, timezone: 'UTC', now });
  return applyMessageToDevice(device, message, message.rows, now);
}

function applyBatch(device: Device, items: Fields[], now = NOW) {
  const message = parseBatch({}, items, { device, timezone: 'UTC', now });
  return applyMessageToDevice(device, message, message.rows, now);
}

describe('status', () => {
  it.each(['pending', 'online', 'offline'] as const)(
    'goes from %s to online for 9 minutes from the receipt of a fresh reading',
    (status) => {
      const { device } = applyReading(buildDevice({ status }), { ts: NOW + 1 }, NOW + MINUTE_MS);

      expect(device).toMatchObject({ status: 'online', offlineAt: NOW + 10 * MINUTE_MS });
    },
  );

  it('starts the offline timeout on an old first reading', () => {
    const { device } = applyReading(buildPendingDevice(), { ts: NOW - HOUR_MS });

    expect(device).toMatchObject({ status: 'online', offlineAt: NOW + 9 * MINUTE_MS });
  });

  it.each(['online', 'offline'] as const)(
    'stays %s with its offlineAt on an old reading',
    (status) => {
      const { device } = applyReading(buildDevice({ status }), { ts: NOW + 1 }, NOW + HOUR_MS);

      expect(device).toMatchObject({ status, offlineAt: NOW + 9 * MINUTE_MS });
    },
  );

  it('stays pending on an empty batch', () => {
    expect(applyBatch(buildPendingDevice(), []).device).toEqual(buildPendingDevice());
  });
});

describe('freshRow', () => {
  it.each([
    [540_000, true],
    [540_001, false],
  ])('exists for a newest reading %d ms old: %s', (ageMs, expected) => {
    const { freshRow } = applyReading(buildPendingDevice(), { ts: NOW - ageMs });

    expect(freshRow !== null).toBe(expected);
  });

  it('is null for a reading before the latest', () => {
    expect(applyReading(buildDevice(), { ts: NOW - 1 }).freshRow).toBeNull();
  });

  it('is the replacement of the latest reading', () => {
    expect(applyReading(buildDevice(), { ts: NOW, soilPh: 7 }).freshRow?.reading.soilPh).toBe(7);
  });

  it('is the newest row of a batch', () => {
    const { freshRow } = applyBatch(buildPendingDevice(), [{ ts: NOW }, { ts: NOW - MINUTE_MS }]);

    expect(freshRow?.reading.ts).toBe(NOW);
  });

  it('is the first reading after the correction of a clock that ran ahead', () => {
    const device = buildDevice({ latestReading: buildReading({ ts: NOW + 4 * MINUTE_MS }) });

    expect(applyReading(device, { ts: NOW }).freshRow?.reading.ts).toBe(NOW);
  });

  it('is null for a buffered reading from a clock that runs slightly ahead', () => {
    const device = buildDevice({ latestReading: buildReading({ ts: NOW + 2000 }) });

    expect(applyReading(device, { ts: NOW - 3 * MINUTE_MS }).freshRow).toBeNull();
  });
});

describe('clockWarning', () => {
  it.each([
    [200, 'unset'],
    [NOW - HOUR_MS, 'behind'],
  ])('for a single reading with ts %d is %s', (ts, expected) => {
    expect(applyReading(buildDevice(), { ts }).device.clockWarning).toBe(expected);
  });

  it('is the only change on a reading too far in the future', () => {
    expect(applyReading(buildDevice(), { ts: NOW + HOUR_MS }).device).toEqual(
      buildDevice({ clockWarning: 'ahead' }),
    );
  });

  it('is cleared by a fresh reading', () => {
    const { device } = applyReading(buildDevice({ clockWarning: 'unset' }), { ts: NOW + 1 });

    expect(device.clockWarning).toBeNull();
  });

  it.each([
    [180_000, null],
    [180_001, 'behind'],
  ])('for an old batch %d ms after a fresh reading is %s', (elapsedMs, expected) => {
    const { device } = applyBatch(buildDevice(), [{ ts: NOW - HOUR_MS }], NOW + elapsedMs);

    expect(device.clockWarning).toBe(expected);
  });
});

describe('startedFaults of a batch that precedes the latest reading', () => {
  function applyPastSoilPh(device: Device, values: number[]) {
    return applyBatch(
      device,
      values.map((soilPh, index) => ({ ts: NOW - HOUR_MS + index, soilPh })),
    );
  }

  it('has a fault that starts within the batch', () => {
    expect(applyPastSoilPh(buildDevice(), [6.4, 15]).startedFaults).toEqual([
      { metric: 'soilPh', reason: 'outOfRange', receivedValue: 15 },
    ]);
  });

  it('omits a fault that started before the batch', () => {
    expect(applyPastSoilPh(buildDevice(), [15, 15]).startedFaults).toEqual([]);
  });

  it('omits a fault that the latest reading has logged', () => {
    const { device } = applyReading(buildDevice(), { ts: NOW, soilPh: 15 });

    expect(applyPastSoilPh(device, [6.4, 15]).startedFaults).toEqual([]);
  });
});

describe('other fields', () => {
  it('sets lastSeenAt to server time', () => {
    const { device } = applyReading(buildDevice(), { ts: NOW - HOUR_MS }, NOW + 5);

    expect(device.lastSeenAt).toBe(NOW + 5);
  });

  it('keeps ssid and rssi when the reading has none', () => {
    expect(applyReading(buildDevice(), { ts: NOW + 1 }).device).toMatchObject({
      ssid: 'Farm-2.4G',
      rssi: -58,
    });
  });
});
