import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

export const JOB_CONCURRENCY = 16;

/** Processes a job's due items. A failed item is logged, stays due and does not stop the others. */
export async function processItems<Item extends { id: string }>(
  jobName: string,
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  await pMap(
    items,
    async (item) => {
      try {
        await processItem(item);
      } catch (error) {
        logger.error(`${jobName} failed for item ${item.id}`, error);
      }
    },
    { concurrency: JOB_CONCURRENCY },
  );
}
