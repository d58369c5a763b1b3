import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/app/interactions';
import { buildMember, renderUsers } from '@/test/app/renderUsers';
import { ORG_ID } from '@/test/builders/organisation';
import { buildInvite } from '@/test/builders/teams';

async function openMemberDialog(greenhouseIds: string[] = []) {
  const app = await renderUsers({
    memberships: [buildMember('student', 'viewer', { greenhouseIds })],
  });
  await pressButton(/Test student/);
  return app;
}

it.each([[[]], [['melon-house']], [['deleted-house']]])(
  'changes the role and keeps greenhouseIds %j',
  async (greenhouseIds) => {
    const app = await openMemberDialog(greenhouseIds);
    await pressControl('radio', /Operator/);
    await pressButton('Save');
    expect(app.backend.listCallInputs('updateMember')).toEqual([
      { orgId: ORG_ID, userId: 'student', role: 'operator', greenhouseIds },
    ]);
  },
);

it('restricts a member to the selected greenhouses', async () => {
  const app = await openMemberDialog();
  await pressControl('radio', 'Only some');
  await pressControl('checkbox', 'Orchid House');
  await pressButton('Save');
  expect(app.backend.listCallInputs('updateMember')).toMatchObject([
    { greenhouseIds: ['orchid-house'] },
  ]);
});

it('refuses to save with no greenhouse selected', async () => {
  const app = await openMemberDialog(['melon-house']);
  await pressControl('checkbox', 'Melon House');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one greenhouse.');
  expect(app.backend.listCallInputs('updateMember')).toEqual([]);
});

it('shows the reason when the save fails', async () => {
  const app = await openMemberDialog();
  app.backend.setCallFailure('updateMember', 'serverUnavailable');
  await pressControl('radio', /Manager/);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/server is not answering/);
});

it('keeps the edit when the save fails', async () => {
  const app = await openMemberDialog();
  app.backend.setCallFailure('updateMember', 'serverUnavailable');
  await pressControl('radio', /Manager/);
  await pressButton('Save');
  expect(screen.getByRole('radio', { name: /Manager/ })).toBeChecked();
});

it('disables Save while offline', async () => {
  const app = await openMemberDialog();
  await app.setIsConnected(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('removes a member after a confirmation', async () => {
  const app = await openMemberDialog();
  await pressButton('Remove member');
  await pressButton('Remove');
  expect(app.backend.listCallInputs('removeMember')).toEqual([
    { orgId: ORG_ID, userId: 'student' },
  ]);
});

it('closes when the member leaves', async () => {
  const app = await openMemberDialog();
  await app.deleteDocument('memberships', `${ORG_ID}_student`);
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

it('explains why the last Owner cannot be changed', async () => {
  await renderUsers();
  await pressButton(/Test owner \(you\)/);
  expect(screen.getByText(/first make someone else an Owner/)).toBeOnTheScreen();
});

describe('with two Owners', () => {
  function renderTwoOwners() {
    return renderUsers({
      memberships: [buildMember('partner', 'owner')],
      invites: [buildInvite({ invitedBy: 'partner' })],
    });
  }

  it('warns an Owner who lowers their own role', async () => {
    await renderTwoOwners();
    await pressButton(/Test owner \(you\)/);
    await pressControl('radio', /Manager/);
    expect(screen.getByText(/Only another Owner can undo this/)).toBeOnTheScreen();
  });

  it.each([
    ['a demotion', 'radio', /Manager/],
    ['a removal', 'button', /Remove member/],
  ])('warns that %s revokes the invites that the Owner sent', async (_change, role, name) => {
    await renderTwoOwners();
    await pressButton(/Test partner/);
    await pressControl(role, name);
    expect(
      screen.getByText('The open invite that Test partner sent will be revoked.'),
    ).toBeOnTheScreen();
  });
});
