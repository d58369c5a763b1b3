import { buildDevice, buildPendingDevice, buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { getGreenhouseFreshness } from './freshness';

function buildDeviceWithReadingAge(ageMs: number) {
  return buildDevice({ latestReading: buildReading({ ts: NOW - ageMs }) });
}

describe('getGreenhouseFreshness', () => {
  it('ignores a removed device', () => {
    expect(getGreenhouseFreshness([buildDevice({ removedAt: NOW })], NOW)).toEqual({
      status: 'noDevices',
    });
  });

  it('has no readings while every device is pending', () => {
    expect(getGreenhouseFreshness([buildPendingDevice()], NOW)).toEqual({ status: 'noReadings' });
  });

  it.each([
    [540_000, 'fresh'],
    [540_001, 'stale'],
  ])('with a reading %d ms old is %s', (ageMs, status) => {
    expect(getGreenhouseFreshness([buildDeviceWithReadingAge(ageMs)], NOW)).toEqual({
      status,
      ageMs,
    });
  });

  it('uses the newest reading of several devices', () => {
    const devices = [buildDeviceWithReadingAge(3_600_000), buildDeviceWithReadingAge(60_000)];

    expect(getGreenhouseFreshness(devices, NOW)).toEqual({ status: 'fresh', ageMs: 60_000 });
  });

  it('gives a reading in the future the age 0', () => {
    expect(getGreenhouseFreshness([buildDeviceWithReadingAge(-60_000)], NOW)).toEqual({
      status: 'fresh',
      ageMs: 0,
    });
  });
});
