import type { EpochMs } from '@/domain/time';

export interface BackupExporter {
  /** Exports every document as it was at `snapshotTime`. Rejects if the export fails. */
  exportDatabase(snapshotTime: EpochMs): Promise<void>;
}
