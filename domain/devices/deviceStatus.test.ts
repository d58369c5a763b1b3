import { buildDevice, buildPendingDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { getDeviceStatus, hasSensorFault, isMetricReported } from './deviceStatus';

function buildHumidityFaults(consecutiveCount: number) {
  return {
    airHumidityPct: { reason: 'notANumber', receivedValue: null, consecutiveCount },
  } as const;
}

describe('getDeviceStatus', () => {
  it.each([
    [539_999, 'online'],
    [540_000, 'offline'],
  ])('%d ms after a reading is %s', (elapsedMs, expected) => {
    expect(getDeviceStatus(buildDevice(), NOW + elapsedMs)).toBe(expected);
  });

  it('stays pending without a first reading', () => {
    expect(getDeviceStatus(buildPendingDevice(), NOW + 540_000)).toBe('pending');
  });
});

describe('isMetricReported', () => {
  it('requires every input of a derived metric', () => {
    expect(isMetricReported(buildDevice({ reportedMetrics: ['airTempC'] }), 'vpdKpa')).toBe(false);
  });
});

describe('hasSensorFault', () => {
  it.each([
    [2, false],
    [3, true],
  ])('after %d consecutive nulls is %s', (consecutiveCount, expected) => {
    const device = buildDevice({ metricFaults: buildHumidityFaults(consecutiveCount) });

    expect(hasSensorFault(device, 'airHumidityPct')).toBe(expected);
  });

  it('is true for a derived metric with a faulty input', () => {
    expect(hasSensorFault(buildDevice({ metricFaults: buildHumidityFaults(3) }), 'vpdKpa')).toBe(
      true,
    );
  });

  it('is false for a metric that was never valid', () => {
    const device = buildDevice({ reportedMetrics: [], metricFaults: buildHumidityFaults(3) });

    expect(hasSensorFault(device, 'airHumidityPct')).toBe(false);
  });
});
