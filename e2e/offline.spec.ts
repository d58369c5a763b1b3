import { getWebUrl } from '@/dev/emulators/environments';

import { addEquippedGreenhouse } from './support/controlSetup';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { ENVIRONMENT } from './support/settings';

/** Chromium and the Firestore SDK log each request that cannot be sent. */
const CONNECTION_FAILURE = /net::ERR_INTERNET_DISCONNECTED|@firebase\/firestore|getServerTime/;
const CARD_NAME = /^Melon House, Soil/;

test.beforeEach(async ({ page, organisation, signIn, allowConsoleMessage }) => {
  allowConsoleMessage(CONNECTION_FAILURE);
  await addEquippedGreenhouse(organisation);
  await signIn();
  await getButton(page, CARD_NAME).waitFor();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Exhaust fan'));
  // The website downloads its other screens once the Dashboard shows.
  await page.waitForFunction(() =>
    [...document.scripts].every(({ src }) => performance.getEntriesByName(src).length > 0),
  );
});

test('acceptance check 12: airplane mode keeps the last values and disables toggles', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await expect(page.getByRole('alert')).toContainText('No internet connection');
  await expect(getButton(page, CARD_NAME)).toContainText('28.5');
  await getButton(page, CARD_NAME).click();
  await expect(page.getByRole('switch', { name: 'Exhaust fan' })).toBeDisabled();
});

test('a cold start without the backend shows the last values with their age', async ({
  page,
  context,
}) => {
  await context.route(
    (url) => url.origin !== getWebUrl(ENVIRONMENT),
    (route) => route.abort('internetdisconnected'),
  );

  await page.reload();

  await expect(getButton(page, CARD_NAME)).toContainText(/(just now|min ago).*28\.5/);
});
