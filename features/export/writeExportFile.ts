import { randomUUID } from 'expo-crypto';

import type { CallableOutput } from '@/domain/callables';
import type { ExportReadingsInput } from '@/domain/readings/contract';
import { SECOND_MS } from '@/domain/time';
import type { FunctionsClient } from '@/firebase/backend';
import { getFailureReason } from '@/firebase/backendError';
import { createCsvFile } from '@/platform/createCsvFile';
import type { CsvFile } from '@/platform/csvFile';

import type { ExportRequest } from './exportRequest';

const RETRY_DELAYS_MS = [SECOND_MS, 3 * SECOND_MS, 9 * SECOND_MS];

type ExportPage = CallableOutput<'exportReadings'>;

export interface ExportProgress {
  rowCount: number;
  completedFraction: number;
}

export type ExportResult =
  | { status: 'complete'; file: CsvFile; fileName: string; rowCount: number }
  | { status: 'empty' }
  | { status: 'cancelled' };

interface ExportOptions {
  backend: FunctionsClient;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/**
 * Null once `signal` is aborted. A retry repeats `requestId` and `cursor`, so the server returns the
 * same page and logs nothing twice.
 */
async function fetchPage(
  input: ExportReadingsInput,
  { backend, signal }: ExportOptions,
): Promise<ExportPage | null> {
  for (let failureCount = 0; !signal.aborted; failureCount += 1) {
    try {
      const page = await backend.callFunction('exportReadings', input);
      return signal.aborted ? null : page;
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[failureCount];
      if (delayMs === undefined || getFailureReason(error) !== 'serverUnavailable') throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return null;
}

/** Appends every page to a new file, which remains only if the result is `complete`. */
export async function writeExportFile(
  { fileName, input }: ExportRequest,
  options: ExportOptions,
): Promise<ExportResult> {
  const requestId = randomUUID();
  const file = createCsvFile(fileName);
  let isComplete = false;
  try {
    let rowCount = 0;
    let cursor: string | null = null;
    do {
      const page: ExportPage | null = await fetchPage({ ...input, requestId, cursor }, options);
      if (page === null) return { status: 'cancelled' };
      file.append(page.csv);
      rowCount += page.rowCount;
      cursor = page.nextCursor;
      options.onProgress({ rowCount, completedFraction: page.completedFraction });
    } while (cursor !== null);

    isComplete = rowCount > 0;
    return isComplete ? { status: 'complete', file, fileName, rowCount } : { status: 'empty' };
  } finally {
    if (!isComplete) file.discard();
  }
}
