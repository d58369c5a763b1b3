import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '@/domain/time';

import type { RequestContext } from '../core/context';

export async function backUpDatabase({ backupExporter, now }: RequestContext): Promise<void> {
  // Firestore requires a whole minute in the past; the previous minute is one despite clock skew.
  const snapshotTime = (Math.floor(now / MINUTE_MS) - 1) * MINUTE_MS;
  await backupExporter.exportDatabase(snapshotTime);
  logger.info(`Backup completed for snapshotTime ${new Date(snapshotTime).toISOString()}`);
}
