import { screen } from '@testing-library/react-native';

import type { InviteLookup } from '@/domain/teams/types';
import { fillFields, pressButton } from '@/test/app/interactions';
import type { RenderAppOptions } from '@/test/app/renderApp';
import { renderShell } from '@/test/app/renderShell';
import {
  buildMembership,
  buildOrganisation,
  NOW,
  OTHER_ORG_ID,
} from '@/test/builders/organisation';
import { buildInviteSummary, INVITE_ID } from '@/test/builders/teams';

const INVITE_PATH = '/invite/student-invite';
const invite = buildInviteSummary({
  orgId: OTHER_ORG_ID,
  organisationName: 'Test School',
  greenhouseNames: ['Orchid House'],
});
const PENDING_LOOKUP: InviteLookup = { state: 'pending', invite };

function renderInvite(lookup = PENDING_LOOKUP, options: RenderAppOptions = {}) {
  return renderShell(INVITE_PATH, {
    ...options,
    setUp: ({ backend }) => {
      backend.setCallResult('getInvite', lookup);
      backend.setCallResult('acceptInvite', { orgId: OTHER_ORG_ID });
    },
  });
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('signed out', () => {
  it('returns to the invite after sign-in', async () => {
    await renderInvite(PENDING_LOOKUP, { isSignedIn: false });
    await pressButton('Sign in');
    fillFields({ Email: 'owner@example.com', Password: '12345678' });
    await pressButton('Sign in');
    expect(getHeading('Join Test School')).toBeOnTheScreen();
  });

  async function signUpFromInvite() {
    const app = await renderInvite({ state: 'emailNotVerified' }, { isSignedIn: false });
    await pressButton('Create account');
    fillFields({ 'Your name': 'Student', Email: 'student@example.com', Password: '12345678' });
    await pressButton('Create account');
    return app;
  }

  it('returns to the invite after sign-up', async () => {
    const app = await signUpFromInvite();
    expect(app.getPathname()).toBe(INVITE_PATH);
  });

  it('creates no organisation at sign-up', async () => {
    const app = await signUpFromInvite();
    expect(app.backend.listCallInputs('createOrganisation')).toEqual([]);
  });
});

it('shows the sender, role and greenhouses', async () => {
  await renderInvite();
  expect(screen.root).toHaveTextContent(/Test owner invited you.*Viewer.*Orchid House/);
});

it('accepts with the name and language of the account', async () => {
  const app = await renderInvite(PENDING_LOOKUP, { locale: 'th' });
  await pressButton('ตอบรับคำเชิญ');
  expect(app.backend.listCallInputs('acceptInvite')).toEqual([
    { inviteId: INVITE_ID, displayName: 'Test owner', locale: 'th' },
  ]);
});

it('waits for the new membership after accepting', async () => {
  const app = await renderInvite();
  await pressButton('Accept invite');
  expect(app.getPathname()).toBe(INVITE_PATH);
});

it('opens the joined organisation when its membership arrives', async () => {
  const app = await renderInvite(PENDING_LOOKUP, { windowWidth: 1280 });
  await pressButton('Accept invite');
  await app.setDocuments({
    organisations: [buildOrganisation({ id: OTHER_ORG_ID, name: 'Test School' })],
    memberships: [
      buildMembership({ id: 'joined', orgId: OTHER_ORG_ID, role: 'viewer', createdAt: NOW + 1 }),
    ],
  });
  expect(await screen.findByText('Test School · Viewer')).toBeOnTheScreen();
});

it('declines after a confirmation', async () => {
  const app = await renderInvite();
  await pressButton('Decline');
  await pressButton('Decline invite');
  expect(app.backend.listCallInputs('declineInvite')).toEqual([{ inviteId: INVITE_ID }]);
});

it('shows the new state of an invite that was revoked while open', async () => {
  const app = await renderInvite();
  app.backend.setCallFailure('acceptInvite', 'inviteRevoked');
  app.backend.setCallResult('getInvite', { state: 'revoked', invite });
  await pressButton('Accept invite');
  expect(getHeading('This invite was revoked')).toBeOnTheScreen();
});

it.each<[string, InviteLookup]>([
  ['Invite not found', { state: 'notFound' }],
  ['This invite is for someone else', { state: 'wrongAccount' }],
  ['This invite has expired', { state: 'expired', invite }],
  ['You declined this invite', { state: 'declined', invite }],
  ['This invite has been used', { state: 'accepted', invite }],
  ['You have already joined', { state: 'accepted', invite: buildInviteSummary() }],
])('shows "%s"', async (expected, lookup) => {
  await renderInvite(lookup);
  expect(getHeading(expected)).toBeOnTheScreen();
});

it('does not report an invite as used before the memberships load', async () => {
  await renderShell(INVITE_PATH, {
    setUp: ({ backend }) => {
      backend.setCallResult('getInvite', { state: 'accepted', invite: buildInviteSummary() });
      backend.setReadState('memberships', 'pending');
    },
  });
  expect(screen.queryByText('This invite has been used')).not.toBeOnTheScreen();
});

it('keeps the link when the wrong account signs out', async () => {
  await renderInvite({ state: 'wrongAccount' });
  await pressButton('Use another account');
  expect(getHeading('You are invited')).toBeOnTheScreen();
});

it.each([
  ['invalidInput', 'Invite not found'],
  ['serverUnavailable', 'Could not load this'],
] as const)('shows the failure %s as "%s"', async (reason, expected) => {
  await renderShell(INVITE_PATH, {
    setUp: ({ backend }) => backend.setCallFailure('getInvite', reason),
  });
  expect(getHeading(expected)).toBeOnTheScreen();
});

it('loads the invite when the connection returns', async () => {
  const app = await renderInvite(PENDING_LOOKUP, { isConnected: false });
  await app.setIsConnected(true);
  expect(getHeading('Join Test School')).toBeOnTheScreen();
});
