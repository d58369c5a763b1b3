import type { Transaction } from '../core/transaction';
import { generateSecret, hashSecret } from '../devices/credentials';
import { createAuthenticationError } from './authenticateDevice';

/** Bounds the comparisons that one request can cause. The oldest pending secret is dropped. */
const MAX_PENDING_SECRET_COUNT = 25;

/** Earlier pending secrets stay valid, because the server cannot know which reply arrived. */
export async function issuePendingSecret(
  transaction: Transaction,
  deviceId: string,
  pairingCodeHash: string,
): Promise<string> {
  const credential = await transaction.getDocument('deviceCredentials', deviceId);
  if (credential?.pairingCode?.hash !== pairingCodeHash) throw createAuthenticationError(deviceId);

  const secret = generateSecret();
  const hashes = [...credential.pendingSecretHashes, await hashSecret(secret)];
  transaction.updateDocument('deviceCredentials', deviceId, {
    pairingCode: { ...credential.pairingCode, hasIssuedSecret: true },
    pendingSecretHashes: hashes.slice(-MAX_PENDING_SECRET_COUNT),
  });
  return secret;
}
