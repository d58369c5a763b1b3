import type { ParsedRow } from '@/domain/devices/ingest/types';
import type { Device } from '@/domain/devices/types';
import { groupBy } from '@/domain/groupBy';
import { getDayDocumentId, getDayStart, mergeReadings } from '@/domain/readings/dayDocument';
import type { EpochMs } from '@/domain/time';

import type { Transaction } from '../core/transaction';

/** A day document is under 1 MiB, and Firestore accepts 10 MiB in one commit. */
const MAX_DAYS_PER_TRANSACTION = 8;

export interface StoreResult {
  /** The rows that were inserted or replaced. */
  storedRows: ParsedRow[];
  overLimitRows: ParsedRow[];
  /** The older rows that need another transaction. */
  deferredRows: ParsedRow[];
}

async function storeDay(
  transaction: Transaction,
  { id: deviceId, orgId, greenhouseId }: Device,
  dayStart: EpochMs,
  rows: ParsedRow[],
): Promise<Omit<StoreResult, 'deferredRows'>> {
  const storedDocument = await transaction.getDocument(
    'readings',
    getDayDocumentId(deviceId, dayStart),
  );
  const { changedDocument, outcomes } = mergeReadings(
    { orgId, greenhouseId, deviceId, dayStart },
    storedDocument,
    rows.map((row) => row.reading),
  );
  if (changedDocument !== null) transaction.setDocument('readings', changedDocument);
  return {
    storedRows: rows.filter(
      (_, index) => outcomes[index] === 'inserted' || outcomes[index] === 'replaced',
    ),
    overLimitRows: rows.filter((_, index) => outcomes[index] === 'overDailyLimit'),
  };
}

/** Stores as many of the newest days as one transaction can hold. `rows` are in time order. */
export async function storeRows(
  transaction: Transaction,
  device: Device,
  rows: ParsedRow[],
): Promise<StoreResult> {
  const days = [...groupBy(rows, (row) => getDayStart(row.reading.ts))];
  const results = await Promise.all(
    days
      .slice(-MAX_DAYS_PER_TRANSACTION)
      .map(([dayStart, dayRows]) => storeDay(transaction, device, dayStart, dayRows)),
  );
  return {
    storedRows: results.flatMap((result) => result.storedRows),
    overLimitRows: results.flatMap((result) => result.overLimitRows),
    deferredRows: days.slice(0, -MAX_DAYS_PER_TRANSACTION).flatMap(([, dayRows]) => dayRows),
  };
}
