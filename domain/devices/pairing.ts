import { MINUTE_MS, type EpochMs } from '../time';
import type { Device, PairingCode } from './types';

export const PAIRING_TIMEOUT_MS = 10 * MINUTE_MS;
export const MAX_FAILED_PAIRING_ATTEMPTS = 10;

type PairingState =
  | { status: 'waitingForCode'; remainingMs: number }
  /** The code has expired, or wrong attempts have voided it. */
  | { status: 'timedOut' }
  /** The device has a secret but has not sent a reading. */
  | { status: 'waitingForReading' }
  | { status: 'connected' };

/** A device that is being paired again is waiting, even while its previous controller is online. */
export function getPairingState(device: Device, now: EpochMs): PairingState {
  if (device.pairingExpiresAt === null) {
    return { status: device.status === 'pending' ? 'waitingForReading' : 'connected' };
  }
  const remainingMs = device.pairingExpiresAt - now;
  return remainingMs > 0 ? { status: 'waitingForCode', remainingMs } : { status: 'timedOut' };
}

/**
 * The app can receive a code before the device's updated document. Until then `device` is null or
 * predates `codeIssuedAt`, and its state belongs to an earlier code.
 */
export function getIssuedCodeState(
  device: Device | null,
  codeIssuedAt: EpochMs,
  now: EpochMs,
): PairingState {
  const isUpToDate =
    device !== null &&
    Math.max(device.pairingExpiresAt ?? 0, device.lastSeenAt ?? 0) >= codeIssuedAt;
  if (isUpToDate) return getPairingState(device, now);
  return { status: 'waitingForCode', remainingMs: PAIRING_TIMEOUT_MS };
}

export function isPairingCodeActive(pairingCode: PairingCode, now: EpochMs): boolean {
  return (
    now < pairingCode.expiresAt && pairingCode.failedAttemptCount < MAX_FAILED_PAIRING_ATTEMPTS
  );
}
