import type { EquipmentSettings } from '@/domain/control/equipment/types';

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

/** On above 32 °C, and off below 30 °C. */
export function addHeatRule(
  organisation: TestOrganisation,
  greenhouseId: string,
  equipmentId: string,
) {
  return organisation.owner.callFunction('saveRule', {
    greenhouseId,
    equipmentId,
    metric: 'airTempC',
    operator: 'gt',
    value: 32,
    hysteresis: 2,
    action: 'on',
    durationMin: null,
    activeFrom: null,
    activeTo: null,
    enabled: true,
  });
}
