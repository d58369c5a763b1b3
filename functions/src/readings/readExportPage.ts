import type { Firestore } from 'firebase-admin/firestore';

import { decodeDayAsText, getDayStart } from '@/domain/readings/dayDocument';
import type { EpochMs } from '@/domain/time';

import { getCollection } from '../core/collections';
import { readQueryPages } from '../core/queryPages';
import type { ExportRequest } from './exportSession';

/** Half of an ordinary page. At the daily cap a document has 0.6 MB, and a query at most 18 MB. */
const DAY_DOCUMENTS_PER_QUERY = 30;

export interface ExportRow {
  deviceId: string;
  ts: EpochMs;
  valueCells: string;
}

interface ExportPage {
  /** In time order, and by device ID within one `ts`. */
  rows: ExportRow[];
  /** The page holds every reading before this time, and the next page starts at it. */
  endTime: EpochMs;
}

/** Cuts between two values of `ts`, so that a time alone identifies the next page. */
function truncatePage({ rows, endTime }: ExportPage, maxRowCount: number): ExportPage {
  // The sort is stable, and the documents of a day arrive in the order of their device IDs.
  rows.sort((first, second) => first.ts - second.ts);
  const pageEndTime = rows[maxRowCount]?.ts ?? endTime;
  return { rows: rows.filter(({ ts }) => ts < pageEndTime), endTime: pageEndTime };
}

/**
 * Reads the earliest `maxRowCount` readings from `pageStartTime`. Later rows are dropped after each
 * document, so memory does not grow with the number of devices.
 */
export async function readExportPage(
  firestore: Firestore,
  { greenhouseId, metrics, endTime }: ExportRequest,
  pageStartTime: EpochMs,
  maxRowCount: number,
): Promise<ExportPage> {
  const query = getCollection(firestore, 'readings')
    .where('greenhouseId', '==', greenhouseId)
    .where('dayStart', '>=', getDayStart(pageStartTime))
    .where('dayStart', '<', endTime)
    .orderBy('dayStart');

  let page: ExportPage = { rows: [], endTime };
  for await (const days of readQueryPages(query, DAY_DOCUMENTS_PER_QUERY)) {
    for (const day of days) {
      if (day.dayStart >= page.endTime) return truncatePage(page, maxRowCount);

      for (const { ts, valueCells } of decodeDayAsText(day, metrics)) {
        if (ts >= pageStartTime && ts < page.endTime) {
          page.rows.push({ deviceId: day.deviceId, ts, valueCells });
        }
      }
      if (page.rows.length > maxRowCount) page = truncatePage(page, maxRowCount);
    }
  }
  return truncatePage(page, maxRowCount);
}
