import { getDeviceStatus } from '../../devices/deviceStatus';
import type { Device } from '../../devices/types';
import type { EpochMs } from '../../time';
import {
  createEmptyUpdate,
  expirePendingCommand,
  isPossiblyRunning,
  type EquipmentUpdate,
} from '../commands/commands';
import { INITIAL_EQUIPMENT_CONTROL_STATE, type Equipment, type EquipmentSettings } from './types';

export function getEquipmentSettings({
  deviceId,
  name,
  kind,
  channel,
}: EquipmentSettings): EquipmentSettings {
  return { deviceId, name, kind, channel };
}

export function isRelayChanged(equipment: Equipment, settings: EquipmentSettings): boolean {
  return settings.deviceId !== equipment.deviceId || settings.channel !== equipment.channel;
}

/**
 * Moving running equipment would leave its relay on with nothing to stop it, and changing its kind
 * would change its fail-safes. `device` is its present controller: an offline one can be replaced,
 * because it may never confirm an "off".
 */
export function mustStopBeforeEdit(
  equipment: Equipment,
  settings: EquipmentSettings,
  device: Device,
  now: EpochMs,
): boolean {
  if (!isPossiblyRunning(equipment)) return false;
  if (settings.deviceId !== equipment.deviceId) return getDeviceStatus(device, now) === 'online';
  return settings.channel !== equipment.channel || settings.kind !== equipment.kind;
}

/** On another relay the equipment starts as off, and keeps its mode and its rules' states. */
export function applyEquipmentSettings(
  equipment: Equipment,
  settings: EquipmentSettings,
  now: EpochMs,
): EquipmentUpdate {
  if (!isRelayChanged(equipment, settings)) return createEmptyUpdate({ ...equipment, ...settings });

  const cancellation = expirePendingCommand(equipment, now);
  const { mode, ruleStates, latestCommand } = cancellation.equipment;
  return {
    ...cancellation,
    equipment: {
      ...equipment,
      ...settings,
      ...INITIAL_EQUIPMENT_CONTROL_STATE,
      mode,
      ruleStates,
      latestCommand,
      stateSince: now,
    },
  };
}
