import { validateName, type NameError } from '../../names';
import { RELAY_CHANNELS } from '../limits';
import type { Equipment, EquipmentSettings } from './types';

interface EquipmentErrors {
  name?: NameError;
  deviceId?: 'deviceRequired';
  channel?: 'channelOutOfRange' | 'channelInUse';
}

/** `otherEquipment` excludes the equipment that is being edited. */
export function validateEquipment(
  { name, deviceId, channel }: EquipmentSettings,
  otherEquipment: readonly Equipment[],
): EquipmentErrors {
  const errors: EquipmentErrors = {};
  const nameError = validateName(name);
  if (nameError !== null) errors.name = nameError;
  if (deviceId === '') errors.deviceId = 'deviceRequired';
  if (!RELAY_CHANNELS.includes(channel)) errors.channel = 'channelOutOfRange';
  if (otherEquipment.some((other) => other.deviceId === deviceId && other.channel === channel)) {
    errors.channel = 'channelInUse';
  }
  return errors;
}
