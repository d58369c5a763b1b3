import { LOCALES } from '@/domain/teams/types';

import { SCENES } from './catalogue';
import { test } from './fixtures';
import { openScene } from './openScene';
import { getVisibleText } from './steps';
import { applyVariant, VARIANTS, type VariantName } from './variants';
import { waitForStableDocument } from './waitForStableDocument';

/** Sparklines and the bell's count have no loading indicator to wait for. */
const LOADING_SAMPLE_INTERVAL_MS = 400;

function parseVariantName(name: string) {
  if (name in VARIANTS) return name as VariantName;
  throw new Error(`VARIANTS contains "${name}". Use ${Object.keys(VARIANTS).join(', ')}.`);
}

const variantNames = (process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS)).map(
  parseVariantName,
);

for (const locale of LOCALES) {
  for (const scene of SCENES) {
    test(`${scene.name} @${locale}`, async ({ scenePage: page }) => {
      await openScene(page, scene, locale);
      await waitForStableDocument(page, LOADING_SAMPLE_INTERVAL_MS);
      for (const variantName of variantNames) {
        // A toast or banner closes by itself, which can happen between two variants.
        const isStillShown = await getVisibleText(page, locale, scene.expectedText).isVisible();
        if (!isStillShown) await openScene(page, scene, locale);
        await applyVariant(page, variantName);
        await page.screenshot({ path: `screenshots/${locale}-${variantName}/${scene.name}.png` });
      }
    });
  }
}
