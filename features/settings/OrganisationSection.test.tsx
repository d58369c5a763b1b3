import { screen } from '@testing-library/react-native';

import type { PendingInvites } from '@/domain/teams/types';
import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment } from '@/test/builders/control';
import {
  buildMembership,
  buildOrganisation,
  NOW,
  ORG_ID,
  OTHER_ORG_ID,
} from '@/test/builders/organisation';
import { buildInviteSummary } from '@/test/builders/teams';

async function confirmDeletion() {
  await pressButton(/Delete organisation/);
  await pressControl('checkbox', /I understand/);
  await pressButton('Delete');
}

describe('OrganisationSection', () => {
  it('renames the organisation', async () => {
    const app = await renderApp('/settings');

    await pressButton('Rename organisation, Test Farm');
    fillFields({ 'Organisation name': 'Hill Farm' });
    await pressButton('Save');

    expect(app.backend.listCallInputs('renameOrganisation')).toEqual([
      { orgId: ORG_ID, name: 'Hill Farm' },
    ]);
  });

  it('hides rename and delete from a Manager', async () => {
    await renderApp('/settings', { role: 'manager' });

    expect(screen.getByText('Your role: Manager')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /(Rename|Delete) organisation/ })).toBeNull();
  });

  it.each<[PendingInvites, RegExp, string]>([
    [
      { state: 'emailVerified', invites: [buildInviteSummary({ organisationName: 'Hill Farm' })] },
      /Invited to Hill Farm/,
      '/invite/student-invite',
    ],
    [{ state: 'emailNotVerified', hasInvites: true }, /An invite is waiting/, '/invite'],
  ])(
    'links a pending invite to its screen (case %#)',
    async (pendingInvites, rowName, expectedPath) => {
      const app = await renderApp('/settings', {
        setUp: ({ backend }) => {
          backend.setCallResult('listPendingInvites', pendingInvites);
          backend.setCallResult('getInvite', { state: 'pending', invite: buildInviteSummary() });
        },
      });

      await pressButton(rowName);

      expect(app.getPathname()).toBe(expectedPath);
    },
  );

  it('lets an Owner leave when another Owner remains', async () => {
    const otherOwner = buildMembership({ id: 'other-owner', userId: 'other-owner' });
    const app = await renderApp('/settings', {
      documents: { memberships: [buildMembership(), otherOwner] },
    });

    await pressButton(/Leave organisation/);
    await pressButton('Leave');

    expect(app.backend.listCallInputs('leaveOrganisation')).toEqual([{ orgId: ORG_ID }]);
  });

  it('does not let the last Owner leave', async () => {
    await renderApp('/settings');

    await pressButton(/Leave organisation/);

    expect(screen.getByText('You are the only Owner of Test Farm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
  });

  it('disables the deletion until the Owner acknowledges it', async () => {
    await renderApp('/settings');

    await pressButton(/Delete organisation/);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('deletes the organisation', async () => {
    const app = await renderApp('/settings');

    await confirmDeletion();

    expect(app.backend.listCallInputs('deleteOrganisation')).toEqual([{ orgId: ORG_ID }]);
  });

  it('commands running equipment off before it deletes the organisation', async () => {
    const app = await renderApp('/settings', {
      documents: { equipment: [buildEquipment({ state: 'on' })] },
    });

    await confirmDeletion();

    expect(app.backend.listCallInputs('switchEquipment')).toMatchObject([{ action: 'off' }]);
    expect(app.backend.listCallInputs('deleteOrganisation')).toEqual([]);
  });

  it('closes the deletion dialog when another organisation becomes active', async () => {
    const app = await renderApp('/settings', {
      documents: {
        organisations: [
          buildOrganisation(),
          buildOrganisation({ id: OTHER_ORG_ID, name: 'Hill Farm' }),
        ],
        memberships: [
          buildMembership(),
          buildMembership({ id: 'other', orgId: OTHER_ORG_ID, createdAt: NOW + 1 }),
        ],
      },
    });
    await pressButton(/Delete organisation/);

    await app.deleteDocument('memberships', buildMembership().id);

    expect(screen.getByText('Hill Farm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
