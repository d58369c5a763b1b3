import { createBackupExporter } from './createBackupExporter';

const SNAPSHOT_TIME = Date.parse('2027-01-11T18:59:00Z');

function createFakeAdminClient(waitForOperation) {
  return {
    getProjectId: async () => 'tonkla-production',
    exportDocuments: jest.fn(async () => [{ promise: waitForOperation }]),
  };
}

describe('createBackupExporter', () => {
  it('requests every collection at snapshotTime in a directory of that time', async () => {
    const adminClient = createFakeAdminClient(async () => []);

    await createBackupExporter(() => adminClient, 'tonkla-backups').exportDatabase(SNAPSHOT_TIME);

    expect(adminClient.exportDocuments).toHaveBeenCalledWith({
      name: 'projects/tonkla-production/databases/(default)',
      outputUriPrefix: 'gs://tonkla-backups/2027-01-11T1859Z',
      snapshotTime: { seconds: 1_799_693_940 },
    });
  });

  it('rejects when the operation fails after it has started', async () => {
    const adminClient = createFakeAdminClient(() => Promise.reject(new Error('INTERNAL')));

    const result = createBackupExporter(() => adminClient, 'tonkla-backups').exportDatabase(
      SNAPSHOT_TIME,
    );

    await expect(result).rejects.toThrow('INTERNAL');
  });
});
