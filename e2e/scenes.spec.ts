import { expect, type Page } from '@playwright/test';

import { listSeriousViolations } from './scenes/accessibility';
import { SCENES } from './scenes/catalogue';
import { listEnglishWords } from './scenes/englishWords';
import { test } from './scenes/fixtures';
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

    test.beforeAll(({ scenePage }) => openScene(scenePage, scene, 'th'));

    test('has no English text or accessibility label', async ({ scenePage }) => {
      expect(await listEnglishWords(scenePage.locator('body'))).toEqual([]);
    });

    for (const colorScheme of ['light', 'dark'] as const) {
      test(`has no serious accessibility violation in ${colorScheme} mode`, async ({
        scenePage,
      }) => {
        await applyVariant(scenePage, colorScheme);

        expect(await listSeriousViolations(scenePage)).toEqual([]);
      });
    }

    test('logs no error or warning', async ({ scenePage }) => {
      expect(await listConsoleProblems(scenePage)).toEqual([]);
    });
  });
}
