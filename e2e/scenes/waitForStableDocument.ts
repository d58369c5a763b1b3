import { expect, type Page } from '@playwright/test';

/** Resolves once two successive samples of the document are equal. */
export async function waitForStableDocument(page: Page, sampleIntervalMs = 100) {
  let previousContent = '';
  const isUnchanged = async () => {
    const content = await page.evaluate(() => document.body.innerHTML);
    const isEqual = content === previousContent;
    previousContent = content;
    return isEqual;
  };
  await expect.poll(isUnchanged, { intervals: [sampleIntervalMs] }).toBe(true);
}
