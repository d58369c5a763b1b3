import { LOCALES } from '@/domain/teams/types';

import { SCENES } from './catalogue';
import { test } from './fixtures';
import { openScene } from './openScene';
import { applyVariant, VARIANTS, type VariantName } from './variants';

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
      for (const variantName of variantNames) {
        await applyVariant(page, variantName);
        await page.screenshot({ path: `screenshots/${locale}-${variantName}/${scene.name}.png` });
      }
    });
  }
}
