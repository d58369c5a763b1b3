import indexFile from '@/firestore.indexes.json';
import storedDocuments from '@/test/storedFormat/version1.json';

import { findMissingIndex } from './findMissingIndex';

it.each([
  ['readings', 'rows'],
  ['hourlyReadings', 'rows'],
  ['equipmentRuns', 'rows'],
  ['devices', 'latestReading.ts'],
  ['equipment', 'ruleStates'],
  ['commands', 'cause'],
  ['logEntries', 'detail'],
  ['pendingPushes', 'sentTokenHashes'],
  ['deviceCredentials', 'secretHash'],
])('does not index %s.%s', (collectionName, fieldPath) => {
  const missingIndex = findMissingIndex(
    { collectionName, filters: [[fieldPath, 'equality']], orderBy: [] },
    indexFile,
  );

  expect(missingIndex).not.toBeNull();
});

it('has an unindexed TTL policy for exactly the collections that store deleteAt', () => {
  const expected = Object.entries(storedDocuments)
    .filter(([, documents]) => documents.some((document) => 'deleteAt' in document))
    .map(([collectionGroup]) => ({
      collectionGroup,
      fieldPath: 'deleteAt',
      ttl: true,
      indexes: [],
    }));

  expect(new Set(indexFile.fieldOverrides.filter(({ ttl }) => ttl))).toEqual(new Set(expected));
});
