import { MINUTE_MS, type EpochMs } from '../time';
import type { Alert } from './types';

const MIN_PUSH_INTERVAL_MS = 30 * MINUTE_MS;

/** At least the timeout of every function that sends, so a lease expires only after a crash. */
export const PUSH_LEASE_MS = 5 * MINUTE_MS;

/** Below the job's interval, so the first retry is due in its next run. */
const FIRST_RETRY_DELAY_MS = MINUTE_MS / 2;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** The state that all alerts with the same rate limit key share. */
export interface PushRateLimit {
  lastPush: { alertId: string; sentAt: EpochMs } | null;
  /** Set while a send is in progress. */
  leaseExpiresAt: EpochMs | null;
}

export const INITIAL_PUSH_RATE_LIMIT: PushRateLimit = { lastPush: null, leaseExpiresAt: null };

type PushLeaseResult =
  | { status: 'acquired'; rateLimit: PushRateLimit }
  | { status: 'locked' }
  | { status: 'suppressed'; allowedAt: EpochMs };

export function getPushRateLimitKey(alert: Alert): string {
  switch (alert.kind) {
    case 'threshold':
    case 'sensorFault':
      return `${alert.greenhouseId}_${alert.metric}`;
    case 'offline':
      return `${alert.deviceId}_offline`;
    case 'equipmentFault':
      return `${alert.equipmentId}_${alert.failedAction}`;
  }
}

export function acquirePushLease(
  { lastPush, leaseExpiresAt }: PushRateLimit,
  alertId: string,
  now: EpochMs,
): PushLeaseResult {
  if (leaseExpiresAt !== null && now < leaseExpiresAt) return { status: 'locked' };

  // A retry of the last push goes only to the tokens that it missed, so it is not a second push.
  if (lastPush !== null && lastPush.alertId !== alertId) {
    const allowedAt = lastPush.sentAt + MIN_PUSH_INTERVAL_MS;
    if (now < allowedAt) return { status: 'suppressed', allowedAt };
  }
  return { status: 'acquired', rateLimit: { lastPush, leaseExpiresAt: now + PUSH_LEASE_MS } };
}

/** An attempt that reached no token does not start the 30-minute interval. */
export function releasePushLease(
  { lastPush }: PushRateLimit,
  attempt: { alertId: string; sentCount: number },
  now: EpochMs,
): PushRateLimit {
  return {
    lastPush: attempt.sentCount > 0 ? { alertId: attempt.alertId, sentAt: now } : lastPush,
    leaseExpiresAt: null,
  };
}

export function getPushRetryDelayMs(failedAttemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1), MAX_RETRY_DELAY_MS);
}
