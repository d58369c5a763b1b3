import {
  buildAlert,
  buildEquipmentFaultAlert,
  buildOfflineAlert,
  buildSensorFaultAlert,
} from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../time';
import {
  acquirePushLease,
  getPushRateLimitKey,
  getPushRetryDelayMs,
  releasePushLease,
} from './pushPolicy';

describe('getPushRateLimitKey', () => {
  it.each([
    ['melon-house_airTempC', buildAlert()],
    ['melon-house_airTempC', buildAlert({ deviceId: 'other', bound: 'low' })],
    ['melon-house_soilMoisturePct', buildSensorFaultAlert()],
    ['K7M4X9PA_offline', buildOfflineAlert()],
    ['drip-pump_on', buildEquipmentFaultAlert({ failedAction: 'on' })],
    ['drip-pump_off', buildEquipmentFaultAlert({ failedAction: 'off' })],
  ])('returns %s', (expected, alert) => {
    expect(getPushRateLimitKey(alert)).toBe(expected);
  });
});

describe('acquirePushLease', () => {
  const rateLimit = { lastPush: { alertId: 'first', sentAt: NOW }, leaseExpiresAt: null };

  it.each([
    [30 * MINUTE_MS - 1, 'suppressed'],
    [30 * MINUTE_MS, 'acquired'],
  ])('%d ms after the push of another alert returns %s', (elapsedMs, expected) => {
    expect(acquirePushLease(rateLimit, 'second', NOW + elapsedMs).status).toBe(expected);
  });

  it('allows a retry of the last push within 30 minutes', () => {
    expect(acquirePushLease(rateLimit, 'first', NOW + MINUTE_MS).status).toBe('acquired');
  });

  it.each([
    [1, 'locked'],
    [0, 'acquired'],
  ])('with %d ms left on a lease returns %s', (remainingMs, expected) => {
    const leasedRateLimit = { lastPush: null, leaseExpiresAt: NOW + remainingMs };

    expect(acquirePushLease(leasedRateLimit, 'first', NOW).status).toBe(expected);
  });
});

describe('releasePushLease', () => {
  it.each([
    [0, null],
    [1, { alertId: 'first', sentAt: NOW }],
  ])('after reaching %d tokens sets lastPush to %j', (sentCount, lastPush) => {
    const rateLimit = { lastPush: null, leaseExpiresAt: NOW + MINUTE_MS };

    expect(releasePushLease(rateLimit, { alertId: 'first', sentCount }, NOW)).toEqual({
      lastPush,
      leaseExpiresAt: null,
    });
  });
});

describe('getPushRetryDelayMs', () => {
  it.each([
    [1, 30_000],
    [2, 60_000],
    [5, 480_000],
    [6, 600_000],
    [5000, 600_000],
  ])('after %d failed attempts returns %d', (failedAttemptCount, expected) => {
    expect(getPushRetryDelayMs(failedAttemptCount)).toBe(expected);
  });
});
