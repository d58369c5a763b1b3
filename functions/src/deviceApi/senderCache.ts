import { createHash } from 'node:crypto';

import { lru } from 'tiny-lru';

import type { SecretSender } from './types';

const MAX_CACHED_SENDER_COUNT = 10_000;

/** Keyed by device ID. A device presents the same secret every few seconds. */
const cacheEntries = lru<{ sender: SecretSender; secretDigest: string }>(MAX_CACHED_SENDER_COUNT);

function getDigest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64');
}

export function cacheSender(sender: SecretSender, secret: string): void {
  cacheEntries.set(sender.deviceId, { sender, secretDigest: getDigest(secret) });
}

/**
 * A result proves only that `secret` matches its `secretHash`. The caller must check that this is
 * still the device's stored hash.
 */
export function findCachedSender(deviceId: string, secret: string): SecretSender | null {
  const entry = cacheEntries.get(deviceId);
  return entry?.secretDigest === getDigest(secret) ? entry.sender : null;
}

export function evictCachedSender(deviceId: string): void {
  cacheEntries.delete(deviceId);
}
