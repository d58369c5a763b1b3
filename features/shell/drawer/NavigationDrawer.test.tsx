import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import type { RenderAppOptions } from '@/test/app/renderApp';
import { renderShell } from '@/test/app/renderShell';
import { buildAlert, buildThreshold } from '@/test/builders/alerts';
import { buildDevice } from '@/test/builders/devices';

async function openDrawer(options?: RenderAppOptions) {
  const app = await renderShell('/', options);
  await pressButton('Open menu');
  return app;
}

function listRowLabels() {
  const rows = within(screen.getByLabelText('Main menu')).getAllByRole('button');
  return rows.map((row) => row.props.accessibilityLabel);
}

it.each([
  ['owner', ['Export', 'Users', 'Usage log']],
  ['manager', ['Export']],
  ['operator', []],
  ['viewer', []],
] as const)('lists the screens of role %s', async (role, roleLabels) => {
  await openDrawer({ role, documents: { greenhouses: [] } });
  expect(listRowLabels()).toEqual([
    'Dashboard',
    'Alerts',
    'Compare',
    ...roleLabels,
    'Settings',
    'Sign out',
  ]);
});

it.each([
  ['OK', { devices: [buildDevice()], thresholds: [buildThreshold()] }],
  ['No limits', { devices: [buildDevice()], thresholds: [] }],
  ['Alert', { devices: [buildDevice()], alerts: [buildAlert()] }],
  ['No data', { devices: [] }],
])('labels a greenhouse with the status %s', async (status, documents) => {
  await openDrawer({ documents });
  expect(listRowLabels()).toContain(`Melon House, ${status}`);
});

it('gives a greenhouse no status until the devices have loaded', async () => {
  await openDrawer({ setUp: ({ backend }) => backend.setReadState('devices', 'pending') });
  expect(listRowLabels()).toContain('Melon House');
});

it('changes the status to No data after 9 minutes without a reading', async () => {
  await openDrawer({ documents: { devices: [buildDevice()] } });
  await advanceTime(550_000);
  expect(listRowLabels()).toContain('Melon House, No data');
});

it('collapses the greenhouse group', async () => {
  await openDrawer();
  await pressButton('Greenhouses');
  expect(screen.queryByText('Melon House')).toBeNull();
});

it('opens a greenhouse', async () => {
  const app = await openDrawer();
  await pressButton(/Melon House/);
  expect(app.getPathname()).toBe('/greenhouses/melon-house');
});

it('closes when a row is pressed', async () => {
  await openDrawer();
  await pressButton(/Melon House/);
  expect(screen.queryByLabelText('Main menu')).toBeNull();
});

it('keeps the Dashboard under the other top-level screens', async () => {
  const app = await renderShell('/', { windowWidth: 1024 });
  await pressButton(/Melon House/);
  await pressButton('Settings');

  await act(async () => router.back());

  expect(app.getPathname()).toBe('/');
});

it.each([
  [1023, 'Open menu', 'Sign out'],
  [1024, 'Sign out', 'Open menu'],
])('at %i px shows %s and not %s', async (windowWidth, shownName, hiddenName) => {
  await renderShell('/', { windowWidth });
  expect(screen.getByRole('button', { name: shownName })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: hiddenName })).toBeNull();
});
