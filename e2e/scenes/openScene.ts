import { expect, type Browser, type Page } from '@playwright/test';

import { PUSH_PERMISSION_KEY } from '@/dev/fakes/pushStorageKeys';
import type { Locale } from '@/domain/teams/types';
import { createI18n } from '@/i18n/createI18n';
import { NOW } from '@/test/builders/organisation';

import { createTestUser } from '../support/TestUser';
import { getSharedFarm, insertIds, seedFarm, type SeededFarm } from './farms/seedFarm';
import { interceptCalls, interceptQueries } from './interceptRequests';
import { waitForText } from './steps';
import type { Scene, SceneContext } from './types';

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

/** Resolves once two successive samples of the document are equal. */
export async function waitForStableDocument(page: Page) {
  let previousContent = '';
  const isUnchanged = async () => {
    const content = await page.locator('body').innerHTML();
    const isEqual = content === previousContent;
    previousContent = content;
    return isEqual;
  };
  await expect.poll(isUnchanged, { intervals: [150] }).toBe(true);
}

async function waitForContent({ page, locale }: SceneContext, scene: Scene) {
  const name = createI18n(locale).t('common.loading');
  const loadingIndicators = page.getByRole('progressbar', { name });
  await page.getByRole('main').waitFor();
  if (scene.pendingCollection === undefined) await expect(loadingIndicators).toHaveCount(0);
  else await loadingIndicators.first().waitFor();
}

/** Opens `scene` in a new browser context, which the caller closes. */
export async function openScene(browser: Browser, scene: Scene, locale: Locale) {
  const { farm: farmName = 'typical', steps = [] } = scene;
  const farm = await (scene.changesFarm ? seedFarm : getSharedFarm)(farmName, locale);
  const browserContext = await browser.newContext({ reducedMotion: 'reduce' });
  const page = await browserContext.newPage();
  await page.addInitScript(
    (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
    await listStorageEntries(scene, locale, farm),
  );
  await interceptCalls(browserContext, scene, farm);
  await interceptQueries(browserContext, scene);

  const context = { page, locale, farm };
  await page.goto(insertIds(scene.path, farm));
  await waitForContent(context, scene);
  for (const step of [...steps, waitForText(scene.expectedText)]) await step(context);
  await waitForContent(context, scene);
  await waitForStableDocument(page);
  return page;
}
