import type { Locator } from '@playwright/test';

import { LATIN_TERMS_PATTERN } from '@/test/latinTerms';

/** Email addresses, URLs, WiFi names, pairing values, and the language switch's own label. */
const UNTRANSLATED_PATTERN =
  /\S+@example\.com|http\S+|\S+-(2\.4G\w*|AP)|\b[A-Z\d]{4}-[A-Z\d]{4}\b|English/g;

/** Includes the text that only a screen reader receives. */
export async function listEnglishWords(region: Locator, ...ignoredPatterns: RegExp[]) {
  const hiddenTexts = await region
    .locator('[aria-label], [aria-valuetext], [placeholder]')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.ariaLabel,
        element.ariaValueText,
        element.getAttribute('placeholder'),
      ]),
    );
  let text = [await region.innerText(), ...hiddenTexts].join('\n');
  for (const pattern of [...ignoredPatterns, UNTRANSLATED_PATTERN, LATIN_TERMS_PATTERN]) {
    text = text.replace(pattern, ' ');
  }
  return text.match(/[a-z]{2,}/gi) ?? [];
}
