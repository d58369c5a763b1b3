import { randomBytes } from 'node:crypto';

import { writeDocuments } from '@/dev/emulators/writeDocuments';
import type { Locale } from '@/domain/teams/types';

import { adminServices } from '../../support/adminServices';
import { createTestUser } from '../../support/TestUser';
import { FARM_BUILDERS, type FarmName } from './farms';
import { getLongThaiName, NAME_TRANSLATORS } from './names';

export type SeededFarm = Awaited<ReturnType<typeof seedFarm>>;

const sharedFarms = new Map<string, Promise<SeededFarm>>();

function getIds(orgId: string) {
  return {
    orgId,
    greenhouseId: `${orgId}0`,
    hydroponicGreenhouseId: `${orgId}1`,
    offlineGreenhouseId: `${orgId}2`,
    deviceId: `${orgId}00`,
    secondDeviceId: `${orgId}01`,
    equipmentId: `${orgId}0-fan`,
    ruleId: `${orgId}0-fan-rule`,
    cycleScheduleId: `${orgId}1-pump-rule`,
  };
}

export async function seedFarm(farmName: FarmName, locale: Locale) {
  const translateName = farmName === 'extreme' ? getLongThaiName : NAME_TRANSLATORS[locale];
  const orgId = randomBytes(3).toString('hex').toUpperCase();
  const owner = await createTestUser({ displayName: translateName('Demo Owner') });
  const viewer = await createTestUser({ displayName: translateName('Demo Viewer') });
  const farmDocuments = FARM_BUILDERS[farmName]({ orgId, owner, viewer, locale, translateName });
  await writeDocuments(adminServices.firestore, farmDocuments);
  return { owner, viewer, ids: getIds(orgId) };
}

/** Seeds each farm once per language and worker. */
export function getSharedFarm(farmName: FarmName, locale: Locale) {
  const key = `${farmName}-${locale}`;
  const farm = sharedFarms.get(key) ?? seedFarm(farmName, locale);
  sharedFarms.set(key, farm);
  return farm;
}

/** Replaces each placeholder in `text`, such as `[greenhouseId]`. */
export function insertIds(text: string, { ids }: SeededFarm) {
  return text.replace(/\[(\w+Id)\]/g, (_placeholder, idName: keyof typeof ids) => ids[idName]);
}
