import type { Page } from '@playwright/test';

import { waitForStableDocument } from './waitForStableDocument';

const MAX_HEIGHT = 2400;

/** With `fitsContent`, the window grows until the screen's body no longer scrolls. */
export const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light', fitsContent: false },
  dark: { width: 390, height: 844, colorScheme: 'dark', fitsContent: false },
  wide: { width: 1280, height: 800, colorScheme: 'light', fitsContent: false },
  // Last, because its taller window resets the scroll position.
  narrow: { width: 320, height: 568, colorScheme: 'light', fitsContent: true },
} as const;

export type VariantName = keyof typeof VARIANTS;

async function measureOverflowHeight(page: Page) {
  // A dialog has to fit the smallest window, so it gets no extra height.
  if ((await page.getByRole('dialog').count()) > 0) return 0;
  return page
    .getByRole('main')
    .locator('div')
    .evaluateAll((elements) => {
      const overflowHeights = elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight);
      return Math.max(0, ...overflowHeights);
    });
}

export async function applyVariant(page: Page, variantName: VariantName) {
  const { width, height, colorScheme, fitsContent } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  // Media query and resize events are delivered with the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await waitForStableDocument(page);

  const overflowHeight = fitsContent ? await measureOverflowHeight(page) : 0;
  if (overflowHeight === 0) return;
  await page.setViewportSize({ width, height: Math.min(height + overflowHeight, MAX_HEIGHT) });
  await waitForStableDocument(page);
}
