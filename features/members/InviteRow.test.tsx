import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { Invite } from '@/domain/teams/types';
import { pressButton } from '@/test/app/interactions';
import { renderUsers } from '@/test/app/renderUsers';
import { NOW } from '@/test/builders/organisation';
import { buildInvite, INVITE_ID } from '@/test/builders/teams';

const openShareSheet = jest.spyOn(Share, 'share');

beforeEach(() => {
  openShareSheet.mockReset().mockResolvedValue({ action: 'sharedAction' });
});

function renderInvite(overrides: Partial<Invite> = {}) {
  return renderUsers({ invites: [buildInvite(overrides)] });
}

function buildInvites(ids: string[], overrides: Partial<Invite> = {}) {
  return ids.map((id) => buildInvite({ id, email: `${id}@example.com`, ...overrides }));
}

it.each([
  [{}, 'Expires 18 Jan'],
  [{ expiresAt: NOW }, 'Expired 11 Jan'],
  [{ status: 'declined' }, 'Declined'],
] as const)('shows an invite with %j as %s', async (overrides, expected) => {
  await renderInvite(overrides);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(['accepted', 'revoked'] as const)('hides an invite that is %s', async (status) => {
  await renderInvite({ status });
  expect(screen.queryByText('student@example.com')).not.toBeOnTheScreen();
});

it('opens the share sheet with the link of one invite', async () => {
  await renderInvite();
  await pressButton('Share link: student@example.com');
  expect(openShareSheet).toHaveBeenCalledWith({
    message: expect.stringContaining('\nhttps://app.example.com/invite/student-invite'),
  });
});

it('shares one message for all invites, which names no address', async () => {
  await renderUsers({ invites: buildInvites(['first', 'second']) });
  await pressButton('Share with all');
  expect(openShareSheet).toHaveBeenCalledWith({
    message: expect.stringMatching(/^[^@]+\nhttps:\/\/app\.example\.com\/invite$/),
  });
});

it('reports a share sheet that does not open', async () => {
  await renderInvite();
  openShareSheet.mockRejectedValue(new Error('No activity'));
  await pressButton('Share link: student@example.com');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not share the invite/);
});

it('revokes a pending invite after a confirmation', async () => {
  const app = await renderInvite();
  await pressButton('Revoke: student@example.com');
  await pressButton('Revoke invite');
  expect(app.backend.listCallInputs('revokeInvite')).toEqual([{ inviteId: INVITE_ID }]);
});

it.each([
  ['Remove', 'revokeInvite'],
  ['Renew', 'renewInvite'],
] as const)('%s on an expired invite calls %s at once', async (label, callableName) => {
  const app = await renderInvite({ expiresAt: NOW });
  await pressButton(`${label}: student@example.com`);
  expect(app.backend.listCallInputs(callableName)).toEqual([{ inviteId: INVITE_ID }]);
});

it('renews only the expired invites with Renew all', async () => {
  const app = await renderUsers({
    invites: [
      ...buildInvites(['first', 'second'], { expiresAt: NOW }),
      ...buildInvites(['declined'], { status: 'declined', expiresAt: NOW }),
      buildInvite(),
    ],
  });
  await pressButton('Renew all');
  expect(app.backend.listCallInputs('renewInvite')).toEqual([
    { inviteId: 'first' },
    { inviteId: 'second' },
  ]);
});
