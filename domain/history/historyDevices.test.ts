import { buildDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { findHistoryDevice, listHistoryScopes } from './historyDevices';

const REMOVED = buildDevice({ id: 'removed', createdAt: 1, removedAt: NOW });
const AIR = buildDevice({ id: 'air', createdAt: 2, reportedMetrics: ['airTempC'] });
const SPARE = buildDevice({ id: 'spare', createdAt: 3, reportedMetrics: ['airTempC'] });
const PROBE = buildDevice({ id: 'probe', createdAt: 4, reportedMetrics: ['soilPh'] });

describe('findHistoryDevice', () => {
  it.each([
    ['the device on the tile', 'airTempC', [], 'air'],
    ['a preferred device', 'airTempC', ['spare'], 'spare'],
    ['a preferred device that was removed', 'airTempC', ['removed'], 'removed'],
    ['another device when the preferred one lacks the metric', 'soilPh', ['air'], 'probe'],
    ['a removed device when no other has the metric', 'lightLux', [], 'removed'],
  ] as const)('returns %s', (_description, metric, preferredIds, expectedId) => {
    expect(findHistoryDevice([REMOVED, AIR, SPARE, PROBE], metric, preferredIds, NOW)?.id).toBe(
      expectedId,
    );
  });

  it('returns null when no device has the metric', () => {
    expect(findHistoryDevice([AIR, PROBE], 'vpdKpa', [], NOW)).toBeNull();
  });
});

describe('listHistoryScopes', () => {
  it('lists only the devices that some metric charts', () => {
    expect(listHistoryScopes([AIR, SPARE, PROBE], [], NOW)).toMatchObject([
      { deviceId: 'air' },
      { deviceId: 'probe' },
    ]);
  });
});
