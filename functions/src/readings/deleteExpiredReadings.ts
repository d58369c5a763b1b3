import type { Query } from 'firebase-admin/firestore';

import { getOldestRetainedDayStart } from '@/domain/readings/retention';
import type { DayDocument } from '@/domain/readings/types';

import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { processQueryResults } from '../core/queryPages';

/** Needs no transaction: ingest rejects readings of these days, so none can be marked again. */
export async function deleteExpiredReadings({ firestore, now }: RequestContext): Promise<void> {
  const collection = getCollection(firestore, 'readings');
  const query = collection
    .where('needsAggregation', '==', false)
    .where('dayStart', '<', getOldestRetainedDayStart(now))
    .orderBy('dayStart')
    .select('id', 'dayStart') as Query<Pick<DayDocument, 'id' | 'dayStart'>>;

  await processQueryResults('deleteExpiredReadings', query, async (day) => {
    await collection.doc(day.id).delete();
  });
}
