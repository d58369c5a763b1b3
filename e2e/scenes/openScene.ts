import { expect, type Page } from '@playwright/test';

import { PUSH_PERMISSION_KEY } from '@/dev/fakes/pushStorageKeys';
import type { Locale } from '@/domain/teams/types';
import { createI18n } from '@/i18n/createI18n';
import { NOW } from '@/test/builders/organisation';

import { createTestUser } from '../support/TestUser';
import { getSharedFarm, insertIds, seedFarm, type SeededFarm } from './farms/seedFarm';
import { interceptCalls, interceptQueries } from './interceptRequests';
import { waitForText } from './steps';
import type { Scene, SceneContext } from './types';
import { applyVariant } from './variants';
import { waitForStableDocument } from './waitForStableDocument';

/** A document of the app's origin, and so with its local storage, in which the app does not run. */
const BLANK_PATH = '/blank';

async function getUser({ account = 'owner' }: Scene, farm: SeededFarm) {
  if (account === 'signedOut') return null;
  if (account === 'owner' || account === 'viewer') return farm[account];
  const { displayName } = farm.viewer;
  return createTestUser({ displayName, emailVerified: account !== 'unverified' });
}

async function listStorageEntries(scene: Scene, locale: Locale, farm: SeededFarm) {
  const user = await getUser(scene, farm);
  return [
    ...(user === null ? [] : [user.getSessionEntry()]),
    { name: 'locale', value: JSON.stringify(locale) },
    { name: 'activeOrgId', value: JSON.stringify(farm.ids.orgId) },
    { name: 'clockOffsetMs', value: JSON.stringify(NOW - Date.now()) },
    { name: PUSH_PERMISSION_KEY, value: scene.pushPermission ?? 'granted' },
  ];
}

async function waitForContent({ page, locale }: SceneContext, scene: Scene) {
  const name = createI18n(locale).t('common.loading');
  const loadingIndicators = page.getByRole('progressbar', { name });
  if (scene.pendingCollection === undefined) await expect(loadingIndicators).toHaveCount(0);
  else await loadingIndicators.first().waitFor();
}

/** Stops the previous scene and replaces its stored state. */
async function resetPage(page: Page, storageEntries: { name: string; value: string }[]) {
  await page.context().setOffline(false);
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(BLANK_PATH);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const { name, value } of entries) localStorage.setItem(name, value);
  }, storageEntries);
  await applyVariant(page, 'light');
}

export async function openScene(page: Page, scene: Scene, locale: Locale) {
  const { farm: farmName = 'typical', steps = [] } = scene;
  const farm = await (scene.changesFarm ? seedFarm : getSharedFarm)(farmName, locale);
  await resetPage(page, await listStorageEntries(scene, locale, farm));
  await interceptCalls(page, scene, farm);
  await interceptQueries(page, scene);

  const context = { page, locale, farm };
  await page.goto(insertIds(scene.path, farm));
  await page.getByRole('main').waitFor();
  await waitForContent(context, scene);
  for (const step of [...steps, waitForText(scene.expectedText)]) await step(context);
  await waitForContent(context, scene);
  // The last pressed control would otherwise keep its hover colour.
  await page.mouse.move(0, 0);
  await waitForStableDocument(page);
}
