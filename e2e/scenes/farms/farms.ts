import { MINUTE_MS } from '@/domain/time';
import { buildPendingDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { buildExtremeFarm } from './extremeFarm';
import { buildTeamDocuments } from './teamDocuments';
import type { FarmDocuments, FarmIdentity } from './types';
import { buildTypicalFarm } from './typicalFarm';

type FarmBuilder = (farm: FarmIdentity) => Partial<FarmDocuments>;

function buildNewOrganisation(farm: FarmIdentity) {
  const { organisations, users, memberships } = buildTeamDocuments(farm);
  return { organisations, users, memberships: memberships.slice(0, 1) };
}

/** The team, and the typical farm's first document of each of `collectionNames`. */
function createPartialFarmBuilder(...collectionNames: (keyof FarmDocuments)[]): FarmBuilder {
  return (farm) => {
    const documents = buildTypicalFarm(farm);
    const entries = collectionNames.map((name) => [name, documents[name].slice(0, 1)]);
    return { ...buildTeamDocuments(farm), ...Object.fromEntries(entries) };
  };
}

/** The first device's pairing code is valid, and the second's has expired. */
function buildPairingFarm(farm: FarmIdentity) {
  const { greenhouses, devices } = buildTypicalFarm(farm);
  const expiryTimes = [NOW + 9 * MINUTE_MS, NOW - MINUTE_MS];
  return {
    ...buildTeamDocuments(farm),
    greenhouses: greenhouses.slice(0, 1),
    devices: expiryTimes.map((pairingExpiresAt, index) => {
      const { id, orgId, greenhouseId, name } = devices[index];
      return buildPendingDevice({ id, orgId, greenhouseId, name, pairingExpiresAt });
    }),
  };
}

export const FARM_BUILDERS = {
  typical: buildTypicalFarm,
  extreme: buildExtremeFarm,
  newOrganisation: buildNewOrganisation,
  noGreenhouses: buildTeamDocuments,
  noDevices: createPartialFarmBuilder('greenhouses'),
  pairing: buildPairingFarm,
  noEquipment: createPartialFarmBuilder('greenhouses', 'devices'),
  noAlerts: createPartialFarmBuilder('greenhouses', 'devices', 'thresholds'),
  noRules: createPartialFarmBuilder('greenhouses', 'devices', 'equipment'),
} satisfies Record<string, FarmBuilder>;

export type FarmName = keyof typeof FARM_BUILDERS;
