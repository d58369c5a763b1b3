import type { Equipment } from '@/domain/control/equipment/types';
import type { ControlSnapshot } from '@/domain/control/evaluation/controlSnapshot';
import type { Rule } from '@/domain/control/rules/types';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { EpochMs } from '@/domain/time';

/** The live documents from which the equipment and rule screens are drawn. */
export interface GreenhouseControls {
  greenhouse: Greenhouse;
  equipmentList: Equipment[];
  devices: Device[];
  rules: Rule[];
}

export function createControlSnapshot(
  { greenhouse, devices, rules }: GreenhouseControls,
  now: EpochMs,
): ControlSnapshot {
  return { rules, devices, timezone: greenhouse.timezone, now };
}

export function joinEquipmentNames(equipmentList: readonly Equipment[]): string {
  return equipmentList.map(({ name }) => name).join(', ');
}

export function findEquipment(controls: GreenhouseControls, equipmentId: string): Equipment | null {
  return controls.equipmentList.find(({ id }) => id === equipmentId) ?? null;
}
