import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';
import {
  buildGreenhouse,
  buildMembership,
  buildOrganisation,
  NOW,
  OTHER_ORG_ID,
} from '@/test/builders/organisation';

const TWO_ORGANISATIONS = {
  windowWidth: 1024,
  documents: {
    organisations: [buildOrganisation(), buildOrganisation({ id: OTHER_ORG_ID, name: 'School' })],
    memberships: [
      buildMembership(),
      buildMembership({ id: 'other', orgId: OTHER_ORG_ID, role: 'viewer', createdAt: NOW + 1 }),
    ],
    greenhouses: [buildGreenhouse({ id: 'orchid-house', orgId: OTHER_ORG_ID, name: 'Orchids' })],
  },
};

it('sends a signed-out user to Sign in', async () => {
  const app = await renderShell('/', { isSignedIn: false });
  expect(app.getPathname()).toBe('/sign-in');
});

it('sends a member who is removed to /welcome', async () => {
  const app = await renderShell('/greenhouses/melon-house');
  await app.deleteDocument('memberships', buildMembership().id);
  expect(app.getPathname()).toBe('/welcome');
});

it('keeps no return path after a sign-out', async () => {
  const app = await renderShell('/settings', { windowWidth: 1024 });
  await pressButton('Sign out');
  expect([app.getPathname(), app.getSearchParams()]).toEqual(['/sign-in', {}]);
});

it('loads the session through Retry after a failure', async () => {
  const app = await renderShell('/', {
    setUp: ({ backend }) => backend.setReadState('memberships', 'serverUnavailable'),
  });
  app.backend.setReadState('memberships', 'ready');

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

describe('with two organisations', () => {
  it('starts in the one that the user joined first', async () => {
    await renderShell('/', TWO_ORGANISATIONS);
    expect(screen.getByText('Test Farm · Owner')).toBeOnTheScreen();
  });

  it('remembers the one chosen in the drawer', async () => {
    const app = await renderShell('/', TWO_ORGANISATIONS);
    await pressButton(/Switch organisation/);
    await pressControl('radio', 'School');

    await app.restart('/');

    expect(screen.getByText('School · Viewer')).toBeOnTheScreen();
  });

  it('moves a removed member to the other one', async () => {
    const app = await renderShell('/', TWO_ORGANISATIONS);
    await app.deleteDocument('memberships', buildMembership().id);
    expect(screen.getByText('School · Viewer')).toBeOnTheScreen();
  });

  it('switches to the one that a linked greenhouse belongs to', async () => {
    await renderShell('/greenhouses/orchid-house', TWO_ORGANISATIONS);
    expect(screen.getByRole('heading', { name: 'Orchids' })).toBeOnTheScreen();
  });
});
