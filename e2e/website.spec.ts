import { listScriptPaths } from '@/dev/scripts/websiteSize';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { ENVIRONMENT } from './support/settings';

test.skip(ENVIRONMENT.name === 'dev', 'The dev server does not split its bundle');

// `npm run check:release` limits the size of those scripts alone.
test('the Dashboard needs only the scripts of index.html', async ({
  page,
  request,
  organisation,
  signIn,
}) => {
  await organisation.addPairedDevice(await organisation.addGreenhouse());
  const initialPaths = listScriptPaths(await (await request.get('/')).text());
  const isDeferredScript = ({ pathname }: URL) =>
    pathname.endsWith('.js') && !initialPaths.includes(pathname);
  // A handler that does nothing leaves the request pending.
  await page.route(isDeferredScript, () => undefined);

  await signIn();

  await expect(getButton(page, /^Melon House, Soil/)).toContainText('28.5');
});

test('Retry opens a screen whose download failed', async ({
  page,
  signIn,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/screens-\w+\.js/);
  await page.route('**/screens-*.js', (route) => route.abort());
  await signIn({ path: '/settings' });
  await page.getByText('This screen did not download').waitFor();
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
});
