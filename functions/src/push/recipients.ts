import type { Firestore } from 'firebase-admin/firestore';

import type { GreenhouseDocument } from '@/domain/documents';
import { canAccessGreenhouse } from '@/domain/permissions';
import type { User } from '@/domain/teams/types';

import { getCollection, readQueryResults } from '../core/collections';

/** The members who have access to the greenhouse and have notifications on. */
export async function listRecipients(
  firestore: Firestore,
  { orgId, greenhouseId }: GreenhouseDocument,
): Promise<User[]> {
  const memberships = await readQueryResults(
    getCollection(firestore, 'memberships').where('orgId', '==', orgId),
  );
  const userReferences = memberships
    .filter((membership) => canAccessGreenhouse(membership, greenhouseId))
    .map(({ userId }) => getCollection(firestore, 'users').doc(userId));
  if (userReferences.length === 0) return [];

  const snapshots = await firestore.getAll(...userReferences);
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => snapshot.data() as User)
    .filter((user) => user.notificationsEnabled);
}
