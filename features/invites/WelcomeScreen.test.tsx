import { screen } from '@testing-library/react-native';

import type { FakeBackend } from '@/test/app/FakeBackend';
import { fillFields, pressButton } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import { buildMembership, buildUser, ORG_ID } from '@/test/builders/organisation';
import { buildInviteSummary } from '@/test/builders/teams';

function renderWelcome(setUpBackend?: (backend: FakeBackend) => void) {
  return renderApp('/welcome', {
    documents: { users: [], memberships: [] },
    setUp: ({ backend }) => {
      backend.setCallResult('createOrganisation', { orgId: ORG_ID });
      setUpBackend?.(backend);
    },
  });
}

function addPendingInvite(backend: FakeBackend) {
  const invites = [buildInviteSummary()];
  backend.setCallResult('listPendingInvites', { state: 'emailVerified', invites });
}

async function submitName() {
  fillFields({ 'Farm or school name': ' New  Farm ' });
  await pressButton('Create organisation');
}

it('creates an organisation with the name and language of the account', async () => {
  const app = await renderWelcome();
  await submitName();
  expect(app.backend.listCallInputs('createOrganisation')).toMatchObject([
    { name: 'New Farm', displayName: 'Test owner', locale: 'en' },
  ]);
});

it('explains why the organisation was not created', async () => {
  await renderWelcome((backend) =>
    backend.setCallFailure('createOrganisation', 'serverUnavailable'),
  );
  await submitName();
  expect(screen.getByRole('alert')).toHaveTextContent(/server is not answering/);
});

it('opens the Dashboard when the first membership arrives', async () => {
  const app = await renderWelcome();
  await app.setDocuments({ users: [buildUser()], memberships: [buildMembership()] });
  expect(app.getPathname()).toBe('/');
});

it('offers a pending invite in place of the form', async () => {
  await renderWelcome(addPendingInvite);
  expect(screen.getByRole('heading')).toHaveTextContent('Join Test Farm');
});

it('lets an invited user create an organisation instead', async () => {
  await renderWelcome(addPendingInvite);
  await pressButton(/Create my own organisation/);
  expect(screen.getByLabelText('Farm or school name')).toBeOnTheScreen();
});

it('says when it could not check for invites', async () => {
  await renderWelcome((backend) => backend.setCallFailure('listPendingInvites', 'unknown'));
  expect(screen.getByText('Could not check for invites')).toBeOnTheScreen();
});

it('tells a removed member why the Dashboard is gone', async () => {
  await renderApp('/', { documents: { memberships: [] } });
  expect(screen.getByText(/no longer a member/)).toBeOnTheScreen();
});

it('signs out', async () => {
  const app = await renderWelcome();
  await pressButton('Sign out');
  expect(app.getPathname()).toBe('/sign-in');
});

it('offers account deletion to a user with no organisation', async () => {
  const app = await renderWelcome();
  await pressButton(/Delete account/);
  fillFields({ 'Your password': '12345678' });
  await pressButton('Delete');
  expect(app.backend.listCallInputs('deleteAccount')).toEqual([{}]);
});

it('leads a member back to the Dashboard', async () => {
  const app = await renderApp('/welcome');
  await pressButton(/Dashboard/);
  expect(app.getPathname()).toBe('/');
});
