import type { EpochMs } from '@/domain/time';
import type { BackupExporter } from '@/functions/src/backup/backupExporter';

/** Records export requests in memory; the Firestore emulator has no managed export. */
export class FakeBackupExporter implements BackupExporter {
  readonly snapshotTimes: EpochMs[] = [];

  exportDatabase(snapshotTime: EpochMs): Promise<void> {
    this.snapshotTimes.push(snapshotTime);
    return Promise.resolve();
  }
}
