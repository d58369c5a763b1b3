import type { EquipmentSettings } from '@/domain/control/equipment/types';
import { HEAT_RULE_FIELDS } from '@/test/builders/control';

import type { TestOrganisation } from './TestOrganisation';

/** Adds a greenhouse with one paired device and one piece of equipment, by default a fan. */
export async function addEquippedGreenhouse(
  organisation: TestOrganisation,
  settings: Partial<EquipmentSettings> = {},
) {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPairedDevice(greenhouseId);
  const equipmentId = await organisation.addEquipment(device, settings);
  return { path: `/greenhouses/${greenhouseId}`, greenhouseId, device, equipmentId };
}

export function addHeatRule(
  organisation: TestOrganisation,
  greenhouseId: string,
  equipmentId: string,
) {
  return organisation.owner.callFunction('saveRule', {
    greenhouseId,
    equipmentId,
    ...HEAT_RULE_FIELDS,
  });
}
