import type { v1 } from 'firebase-admin/firestore';

import { SECOND_MS } from '@/domain/time';

import type { BackupExporter } from './backupExporter';

type AdminClient = Pick<
  InstanceType<typeof v1.FirestoreAdminClient>,
  'getProjectId' | 'exportDocuments'
>;

/** Exports the default database to `gs://{bucketName}/{snapshot time}` by Firestore's managed export. */
export function createBackupExporter(
  createAdminClient: () => AdminClient,
  bucketName: string,
): BackupExporter {
  return {
    async exportDatabase(snapshotTime) {
      // Constructing the client loads its API definitions, which would slow every cold start.
      const adminClient = createAdminClient();
      const directoryName = new Date(snapshotTime).toISOString().slice(0, 16).replace(':', '');
      const [operation] = await adminClient.exportDocuments({
        name: `projects/${await adminClient.getProjectId()}/databases/(default)`,
        outputUriPrefix: `gs://${bucketName}/${directoryName}Z`,
        snapshotTime: { seconds: snapshotTime / SECOND_MS },
      });
      // The request only starts the export; a later failure is reported by the operation.
      await operation.promise();
    },
  };
}
