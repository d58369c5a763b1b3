import { test as baseTest, type Page } from '@playwright/test';

/** A worker opens all of its scenes in one page, in which Chromium reuses the compiled bundle. */
export const test = baseTest.extend<object, { scenePage: Page }>({
  scenePage: [
    async ({ browser }, provide, { project }) => {
      const page = await browser.newPage({ ...project.use, reducedMotion: 'reduce' });
      page.setDefaultTimeout(project.use.actionTimeout ?? 0);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
});
