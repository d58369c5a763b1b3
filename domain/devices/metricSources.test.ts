import { buildDevice, buildPendingDevice, buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { findDefaultSourceDevice, findTileDevice, getMetricTileState } from './metricSources';
import type { Device } from './types';

/** The later-added device is listed first, so that no result depends on the input order. */
function buildTwoDevices(earlier: Partial<Device>, later: Partial<Device> = {}) {
  return [
    buildDevice({ id: 'LATER', createdAt: 2, ...later }),
    buildDevice({ id: 'EARLIER', createdAt: 1, ...earlier }),
  ];
}

describe('findTileDevice', () => {
  it('selects the earliest-added device', () => {
    expect(findTileDevice(buildTwoDevices({}), 'soilPh', NOW)?.id).toBe('EARLIER');
  });

  it.each<[string, Partial<Device>]>([
    ['does not report the metric', { reportedMetrics: ['airTempC'] }],
    ['is offline', { offlineAt: NOW }],
    ['has been removed', { removedAt: NOW }],
    [
      'has sent only invalid values',
      {
        reportedMetrics: [],
        metricFaults: {
          soilPh: { reason: 'outOfRange', receivedValue: -999, consecutiveCount: 1 },
        },
      },
    ],
  ])('skips a device that %s', (_, overrides) => {
    expect(findTileDevice(buildTwoDevices(overrides), 'soilPh', NOW)?.id).toBe('LATER');
  });

  it('selects the last-seen device when none is online', () => {
    const devices = buildTwoDevices(
      { status: 'offline', lastSeenAt: 1 },
      { status: 'offline', lastSeenAt: 2 },
    );

    expect(findTileDevice(devices, 'soilPh', NOW)?.id).toBe('LATER');
  });
});

describe('getMetricTileState', () => {
  it('returns the value of an online device', () => {
    expect(getMetricTileState([buildDevice()], 'soilPh', NOW)).toMatchObject({
      kind: 'value',
      value: 6.4,
      isStale: false,
    });
  });

  it.each<[string, Partial<Device>]>([
    ['is offline', { status: 'offline' }],
    ['has only an old reading', { latestReading: buildReading({ ts: NOW - 540_001 }) }],
  ])('marks the value as stale when the device %s', (_, overrides) => {
    expect(getMetricTileState([buildDevice(overrides)], 'soilPh', NOW)).toMatchObject({
      value: 6.4,
      isStale: true,
    });
  });

  it("returns the fault of the selected device, not another device's value", () => {
    const devices = buildTwoDevices({
      latestReading: buildReading({ soilPh: null }),
      metricFaults: { soilPh: { reason: 'outOfRange', receivedValue: 15, consecutiveCount: 1 } },
    });

    expect(getMetricTileState(devices, 'soilPh', NOW)).toMatchObject({
      kind: 'fault',
      fault: { reason: 'outOfRange', receivedValue: 15 },
    });
  });

  it('returns the fault of a sensor that has never sent a valid value', () => {
    const fault = { reason: 'looksLikeMicrosiemens', receivedValue: 1400 } as const;
    const device = buildDevice({
      reportedMetrics: [],
      latestReading: buildReading({ soilEcMsCm: null }),
      metricFaults: { soilEcMsCm: { ...fault, consecutiveCount: 1 } },
    });

    expect(getMetricTileState([device], 'soilEcMsCm', NOW)).toMatchObject({ kind: 'fault', fault });
  });

  it('names the faulty input of a derived metric', () => {
    const device = buildDevice({
      latestReading: buildReading({ airHumidityPct: null }),
      metricFaults: {
        airHumidityPct: { reason: 'missing', receivedValue: null, consecutiveCount: 1 },
      },
    });

    expect(getMetricTileState([device], 'vpdKpa', NOW)).toMatchObject({
      fault: { metric: 'airHumidityPct' },
    });
  });

  it('returns noSensor when no device reports the metric', () => {
    expect(getMetricTileState([buildPendingDevice()], 'soilPh', NOW)).toEqual({ kind: 'noSensor' });
  });
});

describe('findDefaultSourceDevice', () => {
  it('keeps the earliest-added device while it is offline', () => {
    expect(findDefaultSourceDevice(buildTwoDevices({ status: 'offline' }), 'soilPh')?.id).toBe(
      'EARLIER',
    );
  });

  it('returns null when no device reports the metric', () => {
    expect(findDefaultSourceDevice([buildPendingDevice()], 'soilPh')).toBeNull();
  });
});
