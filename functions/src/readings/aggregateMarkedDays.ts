import type { Query } from 'firebase-admin/firestore';

import { groupBy } from '@/domain/groupBy';
import { getMonthDocumentId, mergeDaysIntoMonth } from '@/domain/readings/monthDocument';
import type { DayDocument } from '@/domain/readings/types';

import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { processItems } from '../core/processItems';
import { readQueryPages } from '../core/queryPages';
import { runTransaction } from '../core/transaction';

export const AGGREGATION_PAGE_SIZE = 100;

type MarkedDay = Pick<DayDocument, 'id' | 'deviceId' | 'dayStart'>;

/**
 * The day is read and unmarked in one transaction, so a reading that arrives during the job is
 * either aggregated now or marks the day again.
 */
function aggregateDay(context: RequestContext, dayId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const day = await transaction.getDocument('readings', dayId);
    if (!day?.needsAggregation) return;

    const [greenhouse, storedMonth] = await Promise.all([
      transaction.getDocument('greenhouses', day.greenhouseId),
      transaction.getDocument('hourlyReadings', getMonthDocumentId(day.deviceId, day.dayStart)),
    ]);
    // A month document written during a greenhouse's deletion could outlast it.
    if (greenhouse === null) return;

    transaction.setDocument(
      'hourlyReadings',
      mergeDaysIntoMonth(storedMonth, [day], greenhouse.timezone),
    );
    transaction.updateDocument('readings', dayId, { needsAggregation: false });
  });
}

/** Splits `days` so that no two days of a batch contend for the same month document. */
function splitIntoBatches(days: MarkedDay[]): MarkedDay[][] {
  const months = [
    ...groupBy(days, (day) => getMonthDocumentId(day.deviceId, day.dayStart)).values(),
  ];
  const batchCount = Math.max(0, ...months.map((monthDays) => monthDays.length));
  return Array.from({ length: batchCount }, (_, batchIndex) =>
    months.flatMap((monthDays) => monthDays[batchIndex] ?? []),
  );
}

/** Each day commits by itself, so the next run continues where an interrupted one stopped. */
export async function aggregateMarkedDays(context: RequestContext): Promise<void> {
  const query = getCollection(context.firestore, 'readings')
    .where('needsAggregation', '==', true)
    .select('id', 'deviceId', 'dayStart') as Query<MarkedDay>;

  for await (const days of readQueryPages(query, AGGREGATION_PAGE_SIZE)) {
    for (const batch of splitIntoBatches(days)) {
      await processItems('aggregateMarkedDays', batch, (day) => aggregateDay(context, day.id));
    }
  }
}
