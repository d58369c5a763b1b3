import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackendError, type FailureReason } from '@/firebase/backendError';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { CsvFile } from '@/platform/csvFile';
import { logError } from '@/platform/logError';

import type { ExportRequest } from './exportRequest';
import { writeExportFile, type ExportProgress, type ExportResult } from './writeExportFile';

export type ExportState =
  | { status: 'idle' }
  | ({ status: 'running' } & ExportProgress)
  | { status: 'failed'; reason: FailureReason | 'fileError' }
  | ExportResult;

interface CsvExport {
  state: ExportState;
  /** Never rejects, and does nothing while an export is running. */
  startExport: (request: ExportRequest) => Promise<void>;
  cancelExport: () => void;
  /** Never rejects. A complete export calls it once by itself. */
  deliverFile: (file: CsvFile) => Promise<void>;
}

function createFailedState(error: unknown): ExportState {
  logError('CSV export', error);
  return { status: 'failed', reason: error instanceof BackendError ? error.reason : 'fileError' };
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const showToast = useToast();
  const { backend } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const runningController = useRef<AbortController | null>(null);

  const cancelExport = useCallback(() => {
    if (runningController.current === null) return;
    runningController.current.abort();
    runningController.current = null;
    setState({ status: 'cancelled' });
  }, []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  async function deliverFile(file: CsvFile): Promise<void> {
    try {
      await file.deliver();
    } catch (error) {
      logError('Delivering the CSV file', error);
      showToast({ kind: 'error', message: t('export.shareFailed') });
    }
  }

  async function startExport(request: ExportRequest): Promise<void> {
    if (runningController.current !== null) return;
    runningController.current = new AbortController();
    const { signal } = runningController.current;
    const onProgress = (progress: ExportProgress): void =>
      setState({ status: 'running', ...progress });

    onProgress({ rowCount: 0, completedFraction: 0 });
    const result = await writeExportFile(request, { backend, signal, onProgress }).catch(
      createFailedState,
    );
    if (signal.aborted) return;

    runningController.current = null;
    setState(result);
    if (result.status === 'complete') await deliverFile(result.file);
  }

  return { state, startExport, cancelExport, deliverFile };
}
