import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import type { CollectionDocuments } from '@/domain/collections';
import type { DeviceCredential } from '@/domain/devices/types';
import type { PendingDeletion } from '@/domain/greenhouses/types';

import type { AlertCollections } from '../alerts/collections';
import type { ReadingCollections } from '../readings/collections';
import type { TeamCollections } from '../teams/collections';
import type { RequestResult } from './idempotency';

/** Adds the collections that no client can read. */
export interface ServerDocuments
  extends CollectionDocuments, AlertCollections, ReadingCollections, TeamCollections {
  deviceCredentials: DeviceCredential;
  pendingDeletions: PendingDeletion;
  requestResults: RequestResult;
}

export type ServerCollectionName = keyof ServerDocuments;

export function getCollection<Name extends ServerCollectionName>(
  firestore: Firestore,
  collectionName: Name,
): CollectionReference<ServerDocuments[Name]> {
  return firestore.collection(collectionName) as CollectionReference<ServerDocuments[Name]>;
}

/** Reads outside any transaction, and so takes no lock. */
export async function readDocument<Name extends ServerCollectionName>(
  firestore: Firestore,
  collectionName: Name,
  id: string,
): Promise<ServerDocuments[Name] | null> {
  const snapshot = await getCollection(firestore, collectionName).doc(id).get();
  return snapshot.data() ?? null;
}

/** Reads outside any transaction, and so takes no lock. */
export async function readQueryResults<Document>(query: Query<Document>): Promise<Document[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}
