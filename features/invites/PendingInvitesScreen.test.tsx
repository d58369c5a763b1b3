import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';
import { buildInviteSummary } from '@/test/builders/teams';

it('names the address that has no invite', async () => {
  await renderShell('/invite', { documents: { memberships: [] } });
  expect(screen.getByText(/no open invite for owner@example\.com/)).toBeOnTheScreen();
});

it('lets a user with no invite create an organisation', async () => {
  const app = await renderShell('/invite', { documents: { memberships: [] } });
  await pressButton('Create my own organisation');
  expect(app.getPathname()).toBe('/welcome');
});

it('tells a member who opens the link again that they have joined', async () => {
  await renderShell('/invite');
  expect(screen.getByText(/already a member of Test Farm/)).toBeOnTheScreen();
});

it('offers each invite that Check again finds', async () => {
  const app = await renderShell('/invite');
  const invites = [buildInviteSummary(), buildInviteSummary({ inviteId: 'second-invite' })];
  app.backend.setCallResult('listPendingInvites', { state: 'emailVerified', invites });
  await pressButton('Check again');
  expect(screen.getAllByRole('button', { name: 'Accept invite' })).toHaveLength(2);
});
