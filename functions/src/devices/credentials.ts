import { createHmac, randomBytes } from 'node:crypto';

import { hash } from 'bcryptjs';

import { DEVICE_CODE_ALPHABET, DEVICE_CODE_LENGTH } from '@/domain/devices/deviceCodes';
import { PAIRING_TIMEOUT_MS } from '@/domain/devices/pairing';
import type { PairingCode } from '@/domain/devices/types';
import type { EpochMs } from '@/domain/time';

const SECRET_BYTE_COUNT = 24;
/** 192 random bits cannot be guessed at any cost, and every poll pays for one comparison. */
const SECRET_BCRYPT_COST = 4;
const PAIRING_CODE_BCRYPT_COST = 10;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('hex');
}

export function hashSecret(secret: string): Promise<string> {
  return hash(secret, SECRET_BCRYPT_COST);
}

/** Returns the same code for the same arguments; neither argument alone reveals it. */
export function deriveDeviceCode(seed: string, requestId = ''): string {
  const digest = createHmac('sha256', seed).update(requestId).digest();
  return Array.from({ length: DEVICE_CODE_LENGTH }, (_, index) => {
    const word = digest.readUInt32BE(index * Uint32Array.BYTES_PER_ELEMENT);
    return DEVICE_CODE_ALPHABET.charAt(word % DEVICE_CODE_ALPHABET.length);
  }).join('');
}

export function generateDeviceCode(): string {
  return deriveDeviceCode(generateSecret());
}

export async function createStoredPairingCode(code: string, now: EpochMs): Promise<PairingCode> {
  return {
    hash: await hash(code, PAIRING_CODE_BCRYPT_COST),
    expiresAt: now + PAIRING_TIMEOUT_MS,
    failedAttemptCount: 0,
    hasIssuedSecret: false,
  };
}
