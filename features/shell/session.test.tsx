import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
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

async function selectOrganisation(name: string) {
  await pressButton(/Switch organisation/);
  await pressControl('radio', name);
}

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
    await selectOrganisation('School');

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

  it('tells a removed member which one is now shown', async () => {
    const app = await renderShell('/', TWO_ORGANISATIONS);

    await app.deleteDocument('memberships', buildMembership().id);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You are no longer a member of Test Farm. Now showing School.',
    );
  });

  it('reports no removal after a switch', async () => {
    await renderShell('/', TWO_ORGANISATIONS);

    await selectOrganisation('School');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('switches back on return to a greenhouse of the previous one', async () => {
    const app = await renderShell('/greenhouses/orchid-house', TWO_ORGANISATIONS);
    await app.setDocuments({ greenhouses: [buildGreenhouse()] });
    await act(async () => app.pushGateway.emitTap({ greenhouseId: 'melon-house' }));

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Orchids' })).toBeOnTheScreen();
  });
});

describe('switching organisation from a changed form', () => {
  async function switchFromChangedForm() {
    await renderShell('/', TWO_ORGANISATIONS);
    await act(async () => router.navigate('/greenhouses/new'));
    fillFields({ Name: 'East House' });
    await selectOrganisation('School');
  }

  it.each([
    ['Keep editing', 'Test Farm · Owner'],
    ['Discard', 'School · Viewer'],
  ])('after %s shows %s', async (answer, expected) => {
    await switchFromChangedForm();

    await pressButton(answer);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('can be reversed from the Dashboard', async () => {
    await switchFromChangedForm();
    await pressButton('Discard');

    await selectOrganisation('Test Farm');

    expect(screen.getByText('Test Farm · Owner')).toBeOnTheScreen();
  });
});
