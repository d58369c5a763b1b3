import { expect, type Page } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 100;

/** Resolves once two successive samples of the document are equal. */
export async function waitForStableDocument(page: Page) {
  let previousContent = '';
  const isUnchanged = async () => {
    const content = await page.evaluate(() => document.body.innerHTML);
    const isEqual = content === previousContent;
    previousContent = content;
    return isEqual;
  };
  await expect.poll(isUnchanged, { intervals: [SAMPLE_INTERVAL_MS] }).toBe(true);
}
