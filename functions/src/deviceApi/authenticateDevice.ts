import { compare } from 'bcryptjs';

import { DEVICE_CODE_LENGTH, normaliseDeviceCode } from '@/domain/devices/deviceCodes';
import { isPairingCodeActive, MAX_FAILED_PAIRING_ATTEMPTS } from '@/domain/devices/pairing';
import type { DeviceCredential, PairingCode } from '@/domain/devices/types';

import { readDocument } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runQueuedTransaction } from '../core/queuedTransaction';
import { DeviceApiError } from './errors';
import { getBearerToken } from './requestParsing';
import { cacheSender, findCachedSender } from './senderCache';
import type { DeviceRequest, Sender } from './types';

/** Every cause has the same message, so a reply does not reveal which device IDs exist. */
export function createAuthenticationError(deviceId: string): DeviceApiError {
  return new DeviceApiError(
    'unauthenticated',
    `Authorization holds neither the secret nor an active pairing code of deviceId ${deviceId}`,
  );
}

async function findMatchingHash(secret: string, hashes: string[]): Promise<string | null> {
  for (const hash of hashes) {
    if (await compare(secret, hash)) return hash;
  }
  return null;
}

/**
 * Returns the stored hash that `secret` matches, or null. The first use of a pending secret ends
 * its pairing code and every other secret.
 */
async function verifySecret(
  context: RequestContext,
  credential: DeviceCredential,
  secret: string,
): Promise<string | null> {
  if (credential.secretHash !== null && (await compare(secret, credential.secretHash))) {
    return credential.secretHash;
  }

  const secretHash = await findMatchingHash(secret, credential.pendingSecretHashes);
  if (secretHash === null) return null;
  return runQueuedTransaction(context, credential.id, async (transaction) => {
    const current = await transaction.getDocument('deviceCredentials', credential.id);
    if (!current?.pendingSecretHashes.includes(secretHash)) {
      return current?.secretHash === secretHash ? secretHash : null;
    }

    transaction.updateDocument('deviceCredentials', credential.id, {
      secretHash,
      // A code that has issued no secret is a newer one, for pairing again.
      pairingCode: current.pairingCode?.hasIssuedSecret ? null : current.pairingCode,
      pendingSecretHashes: [],
    });
    return secretHash;
  });
}

/** Counts in a transaction after the slow comparison, so concurrent guesses share one limit. */
async function verifyPairingCode(
  context: RequestContext,
  deviceId: string,
  code: string,
  storedCode: PairingCode,
): Promise<boolean> {
  if (!isPairingCodeActive(storedCode, context.now)) return false;

  const isMatch = await compare(code, storedCode.hash);
  return runQueuedTransaction(context, deviceId, async (transaction) => {
    const credential = await transaction.getDocument('deviceCredentials', deviceId);
    if (credential?.pairingCode?.hash !== storedCode.hash) return false;
    if (!isPairingCodeActive(credential.pairingCode, context.now)) return false;
    if (isMatch) return true;

    const failedAttemptCount = credential.pairingCode.failedAttemptCount + 1;
    transaction.updateDocument('deviceCredentials', deviceId, {
      pairingCode: { ...credential.pairingCode, failedAttemptCount },
    });
    const isVoided = failedAttemptCount === MAX_FAILED_PAIRING_ATTEMPTS;
    if (isVoided && !credential.pairingCode.hasIssuedSecret) {
      // The app then offers Retry without waiting for the timeout.
      transaction.updateDocument('devices', deviceId, { pairingExpiresAt: context.now });
    }
    return false;
  });
}

/**
 * Throws a 401 unless the bearer token belongs to `deviceId`. A paired device costs one read and no
 * write. Call it outside a transaction: a wrong pairing code is counted although the request fails.
 */
export async function authenticateDevice(
  request: DeviceRequest,
  context: RequestContext,
  deviceId: string,
): Promise<Sender> {
  const token = getBearerToken(request);
  const credential = await readDocument(context.firestore, 'deviceCredentials', deviceId);
  if (credential === null) throw createAuthenticationError(deviceId);

  const cachedSender = findCachedSender(deviceId, token);
  if (cachedSender !== null && cachedSender.secretHash === credential.secretHash) {
    return cachedSender;
  }

  const { greenhouseId, pairingCode } = credential;
  const code = normaliseDeviceCode(token);
  // Only a token of a code's length counts as an attempt, so wrong secrets cannot void the code.
  if (pairingCode !== null && code.length === DEVICE_CODE_LENGTH) {
    const isValidCode = await verifyPairingCode(context, deviceId, code, pairingCode);
    if (!isValidCode) throw createAuthenticationError(deviceId);
    return { deviceId, greenhouseId, method: 'pairingCode', pairingCodeHash: pairingCode.hash };
  }

  const secretHash = await verifySecret(context, credential, token);
  if (secretHash === null) throw createAuthenticationError(deviceId);
  const sender = { deviceId, greenhouseId, method: 'secret', secretHash } as const;
  cacheSender(sender, token);
  return sender;
}
