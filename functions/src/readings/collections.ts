import type { Timestamp } from 'firebase-admin/firestore';

import type { EpochMs } from '@/domain/time';

/** The progress of one export. It is created in the same transaction as the export's LogEntry. */
export interface ExportSession {
  id: string;
  /** Signs the cursors of this export. */
  signingKey: string;
  /** Where the most recently requested page starts. No earlier page is served again. */
  pageStartTime: EpochMs;
  /** The session expires at this time, and Firestore's TTL policy then deletes it. */
  deleteAt: Timestamp;
}

export interface ReadingCollections {
  exportSessions: ExportSession;
}
