import type { Page } from '@playwright/test';

import type { CollectionName } from '@/domain/collections';
import type { Locale } from '@/domain/teams/types';
import { createI18n, type TranslationKey } from '@/i18n/createI18n';

import { adminServices } from '../support/adminServices';
import type { SeededFarm } from './farms/seedFarm';
import type { SceneContext, Step } from './types';

type AriaRole = Parameters<Page['getByRole']>[0];

/** The source of a regular expression for the text of `key`, with any value in each placeholder. */
function getTextPattern(locale: Locale, key: TranslationKey) {
  const text: unknown = createI18n(locale).getResource(locale, 'translation', key);
  if (typeof text !== 'string') throw new Error(`Locale ${locale} has no translation key ${key}`);
  return text
    .split(/\{\{\w+\}\}/)
    .map((literal) => literal.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .join('.+');
}

/** Searches only the topmost dialog while one is open. */
async function findControl({ page }: SceneContext, role: AriaRole, namePattern: string) {
  const dialogs = page.getByRole('dialog');
  const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
  return scope.getByRole(role, { name: new RegExp(namePattern) });
}

function findControlByKey(context: SceneContext, role: AriaRole, key: TranslationKey) {
  return findControl(context, role, `^${getTextPattern(context.locale, key)}$`);
}

export function pressControl(role: AriaRole, key: TranslationKey, matchIndex = 0): Step {
  return async (context) => (await findControlByKey(context, role, key)).nth(matchIndex).click();
}

export function pressButton(key: TranslationKey): Step {
  return pressControl('button', key);
}

export function pressControlContaining(role: AriaRole, key: TranslationKey): Step {
  return async (context) => {
    const controls = await findControl(context, role, getTextPattern(context.locale, key));
    await controls.first().click();
  };
}

export function fillField(key: TranslationKey, text: string): Step {
  return async (context) => {
    const fields = await findControl(context, 'textbox', getTextPattern(context.locale, key));
    await fields.first().fill(text);
  };
}

export function scrollToHeading(key: TranslationKey): Step {
  return async (context) => {
    const heading = await findControlByKey(context, 'heading', key);
    await heading.evaluate((element) => element.scrollIntoView());
  };
}

export function getVisibleText(page: Page, locale: Locale, key: TranslationKey) {
  return page
    .getByText(new RegExp(getTextPattern(locale, key)))
    .filter({ visible: true })
    .first();
}

export function waitForText(key: TranslationKey): Step {
  return ({ page, locale }) => getVisibleText(page, locale, key).waitFor();
}

export function deleteDocument(
  collectionName: CollectionName,
  idName: keyof SeededFarm['ids'],
): Step {
  return ({ farm }) =>
    adminServices.firestore.collection(collectionName).doc(farm.ids[idName]).delete();
}

/** Changes the latest reading of the farm's first device. */
export function setAirTemperature(airTempC: number): Step {
  return ({ farm }) =>
    adminServices.firestore
      .collection('devices')
      .doc(farm.ids.deviceId)
      .update('latestReading.airTempC', airTempC);
}

export function disconnectNetwork(): Step {
  return ({ page }) => page.context().setOffline(true);
}
