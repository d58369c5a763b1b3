import { expect, test, type Page } from '@playwright/test';

import { listSeriousViolations } from './scenes/accessibility';
import { SCENES } from './scenes/catalogue';
import { listEnglishWords } from './scenes/englishWords';
import { openScene } from './scenes/openScene';
import { applyVariant } from './scenes/variants';

/** Chromium logs a refused call, and a development bundle logs the reduced motion setting. */
const EXPECTED_MESSAGE_PATTERN = /status of 400|Reduced motion setting is enabled/;

async function listConsoleProblems(page: Page) {
  const messages = (await page.consoleMessages())
    .filter((message) => ['error', 'warning'].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !EXPECTED_MESSAGE_PATTERN.test(text));
  return [...messages, ...(await page.pageErrors())];
}

for (const scene of SCENES.filter(({ isAudited }) => isAudited)) {
  test.describe(`${scene.name} in Thai`, () => {
    // Opening a scene takes longer than checking it, so its tests run in order on one page.
    test.describe.configure({ mode: 'default' });
    let page: Page;

    test.beforeAll(async ({ browser }) => {
      page = await openScene(browser, scene, 'th');
    });

    test.afterAll(() => page.context().close());

    test('has no English text or accessibility label', async () => {
      expect(await listEnglishWords(page.locator('body'))).toEqual([]);
    });

    for (const colorScheme of ['light', 'dark'] as const) {
      test(`has no serious accessibility violation in ${colorScheme} mode`, async () => {
        await applyVariant(page, colorScheme);

        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }

    test('logs no error or warning', async () => {
      expect(await listConsoleProblems(page)).toEqual([]);
    });
  });
}
