import {
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';

import { getPushRateLimitKey, type PushRateLimit } from '@/domain/alerts/pushPolicy';
import type { Alert } from '@/domain/alerts/types';
import { DAY_MS, type EpochMs } from '@/domain/time';

import type { PushRateLimitDocument } from '../alerts/collections';
import { getCollection } from '../core/collections';
import { hasGrpcStatus } from '../core/grpcErrors';

const CONFLICT_STATUSES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

export function getRateLimitReference(
  firestore: Firestore,
  alert: Alert,
): DocumentReference<PushRateLimitDocument> {
  return getCollection(firestore, 'pushRateLimits').doc(getPushRateLimitKey(alert));
}

export function buildRateLimitDocument(
  alert: Alert,
  rateLimit: PushRateLimit,
  now: EpochMs,
): PushRateLimitDocument {
  return {
    ...rateLimit,
    id: getPushRateLimitKey(alert),
    orgId: alert.orgId,
    greenhouseId: alert.greenhouseId,
    deleteAt: Timestamp.fromMillis(now + DAY_MS),
  };
}

/** Returns false, and writes nothing, if another attempt has written since `snapshot` was read. */
export async function writeLease(
  snapshot: DocumentSnapshot<PushRateLimitDocument>,
  document: PushRateLimitDocument,
): Promise<boolean> {
  const { ref: reference, updateTime } = snapshot;
  try {
    if (updateTime === undefined) await reference.create(document);
    else await reference.update({ ...document }, { lastUpdateTime: updateTime });
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, CONFLICT_STATUSES)) return false;
    throw error;
  }
}
