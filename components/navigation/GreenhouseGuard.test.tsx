import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';
import { buildMembership } from '@/test/builders/organisation';

const GREENHOUSE_URL = '/greenhouses/melon-house';

it('renders the content for a role with the permission', async () => {
  await renderShell(`${GREENHOUSE_URL}/thresholds`, { role: 'manager' });
  expect(screen.getByText('Greenhouse content')).toBeOnTheScreen();
});

it('names the role that lacks the permission', async () => {
  await renderShell(`${GREENHOUSE_URL}/thresholds`, { role: 'operator' });
  expect(screen.getByText(/Your role is Operator/)).toBeOnTheScreen();
});

it('replaces the content when the role is lowered', async () => {
  const app = await renderShell(`${GREENHOUSE_URL}/thresholds`);
  await app.setDocuments({ memberships: [buildMembership({ role: 'viewer' })] });
  expect(screen.getByText('You do not have access')).toBeOnTheScreen();
});

it('shows a skeleton while the greenhouse loads', async () => {
  await renderShell(GREENHOUSE_URL, {
    setUp: ({ backend }) => backend.setReadState('greenhouses', 'pending'),
  });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the greenhouse through Retry after a failure', async () => {
  const app = await renderShell(GREENHOUSE_URL, {
    setUp: ({ backend }) => backend.setReadState('greenhouses', 'serverUnavailable'),
  });
  app.backend.setReadState('greenhouses', 'ready');

  await pressButton('Retry');

  expect(screen.getByText('Greenhouse content')).toBeOnTheScreen();
});

it('says that an unknown greenhouse was not found', async () => {
  await renderShell('/greenhouses/unknown');
  expect(screen.getByText('Greenhouse not found')).toBeOnTheScreen();
});

it('says when the greenhouse is deleted while open', async () => {
  const app = await renderShell(GREENHOUSE_URL);
  await app.deleteDocument('greenhouses', 'melon-house');
  expect(screen.getByText('This greenhouse is no longer available')).toBeOnTheScreen();
});
