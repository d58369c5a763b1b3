import { ORG_ID, OTHER_ORG_ID } from '@/test/builders/organisation';
import { INVITE_ID } from '@/test/builders/teams';
import { addPairedDevice } from '@/test/server/devices';
import { createInviteContext } from '@/test/server/teams';
import { createTestContext } from '@/test/server/testContext';

const input = { orgId: ORG_ID };

describe('deleteOrganisation', () => {
  it('deletes the organisation', async () => {
    const context = await createTestContext();

    await context.callFunction('deleteOrganisation', input);

    expect(await context.listDocuments('organisations')).toEqual([]);
  });

  it('deletes only the Memberships of that organisation', async () => {
    const context = await createTestContext();
    await context.addMember('viewer');
    await context.addMember('viewer', { orgId: OTHER_ORG_ID });

    await context.callFunction('deleteOrganisation', input);

    expect(await context.listDocuments('memberships')).toMatchObject([{ orgId: OTHER_ORG_ID }]);
  });

  it('revokes its devices', async () => {
    const context = await createTestContext();
    const device = await addPairedDevice(context);

    await context.callFunction('deleteOrganisation', input);

    expect(await device.sendReading()).toMatchObject({ status: 401 });
  });

  it('voids its invites', async () => {
    const { context, student } = await createInviteContext();
    await context.callFunction('deleteOrganisation', input);

    const result = context.callFunction('acceptInvite', { inviteId: INVITE_ID }, student);

    await expect(result).rejects.toHaveProperty('details.reason', 'notFound');
  });
});
