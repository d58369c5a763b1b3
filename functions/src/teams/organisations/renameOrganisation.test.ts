import { ORG_ID } from '@/test/builders/organisation';
import { createTestContext } from '@/test/server/testContext';

describe('renameOrganisation', () => {
  it('stores the name', async () => {
    const context = await createTestContext();

    await context.callFunction('renameOrganisation', { orgId: ORG_ID, name: 'Hill Farm' });

    expect(await context.getDocument('organisations', ORG_ID)).toMatchObject({ name: 'Hill Farm' });
  });

  it('logs the old and new names', async () => {
    const context = await createTestContext();

    await context.callFunction('renameOrganisation', { orgId: ORG_ID, name: 'Hill Farm' });

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'renameOrganisation', detail: { before: 'Test Farm', after: 'Hill Farm' } },
    ]);
  });

  it('logs nothing when the name is unchanged', async () => {
    const context = await createTestContext();

    await context.callFunction('renameOrganisation', { orgId: ORG_ID, name: 'Test Farm' });

    expect(await context.listDocuments('logEntries')).toEqual([]);
  });
});
