import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';
import { buildMember, renderUsers } from '@/test/app/renderUsers';
import { buildInvite } from '@/test/builders/teams';

function renderLargeTeam() {
  return renderUsers({
    memberships: Array.from({ length: 40 }, (_, index) => buildMember(`student${index}`, 'viewer')),
    invites: [buildInvite({ email: 'guest@example.com' })],
  });
}

function listVisibleEmails() {
  return screen.queryAllByText(/^\w+@example\.com$/).map(({ props }) => props.children);
}

it('lists members by role and name, then the invites', async () => {
  await renderUsers({
    memberships: [
      buildMember('student10', 'viewer'),
      buildMember('student2', 'viewer'),
      buildMember('teacher', 'manager'),
    ],
    invites: [buildInvite({ email: 'guest@example.com' })],
  });
  expect(listVisibleEmails()).toEqual([
    'owner@example.com',
    'teacher@example.com',
    'student2@example.com',
    'student10@example.com',
    'guest@example.com',
  ]);
});

it.each([
  [[], /Viewer.*All greenhouses/],
  [['orchid-house'], /Viewer.*Orchid House/],
  [['deleted-house'], /Viewer.*No greenhouse/],
])('describes the access of a Viewer of %j', async (greenhouseIds, expected) => {
  await renderUsers({ memberships: [buildMember('student', 'viewer', { greenhouseIds })] });
  expect(screen.getByRole('button', { name: /Test student/ })).toHaveTextContent(expected);
});

it('leads a sole member to the invite form', async () => {
  const app = await renderUsers();
  await pressButton('Invite people');
  expect(app.getPathname()).toBe('/users/invite');
});

describe('with 40 Viewers', () => {
  it('mounts only the first rows', async () => {
    await renderLargeTeam();
    expect(listVisibleEmails()).toHaveLength(10);
  });

  it('finds a member by part of the name', async () => {
    await renderLargeTeam();
    fillFields({ 'Search by name or email': ' STUDENT37 ' });
    expect(listVisibleEmails()).toEqual(['student37@example.com']);
  });

  it('lists only invites under the Invites filter', async () => {
    await renderLargeTeam();
    await pressControl('radio', 'Invites 1');
    expect(listVisibleEmails()).toEqual(['guest@example.com']);
  });

  it('says when a search finds nobody', async () => {
    await renderLargeTeam();
    fillFields({ 'Search by name or email': 'teacher' });
    expect(screen.getByRole('heading', { name: 'Nobody found' })).toBeOnTheScreen();
  });
});

it.each([
  ['pending', 'progressbar', 'Loading'],
  ['serverUnavailable', 'button', 'Retry'],
] as const)('shows, for the read state %s, the %s %s', async (readState, role, name) => {
  await renderShell('/users', {
    setUp: ({ backend }) => backend.setReadState('invites', readState),
  });
  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
});

it('disables Invite while offline', async () => {
  const app = await renderUsers();
  await app.setIsConnected(false);
  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
});
