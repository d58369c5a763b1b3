import type { FieldError } from '@/components/form/fieldError';
import type { Equipment, EquipmentSettings } from '@/domain/control/equipment/types';
import { validateEquipment } from '@/domain/control/equipment/validateEquipment';
import { RELAY_CHANNELS } from '@/domain/control/limits';

/** The form's `channel` when every channel of the device is in use. */
const NO_CHANNEL = 0;

export const EMPTY_EQUIPMENT_SETTINGS: EquipmentSettings = {
  name: '',
  kind: 'fan',
  deviceId: '',
  channel: NO_CHANNEL,
};

export function findFreeChannel(otherEquipment: Equipment[], deviceId: string): number {
  const usedChannels = otherEquipment
    .filter((equipment) => equipment.deviceId === deviceId)
    .map(({ channel }) => channel);
  return RELAY_CHANNELS.find((channel) => !usedChannels.includes(channel)) ?? NO_CHANNEL;
}

export function validateEquipmentForm(
  settings: EquipmentSettings,
  otherEquipment: Equipment[],
): Partial<Record<keyof EquipmentSettings, FieldError>> {
  const { name, channel } = validateEquipment(settings, otherEquipment);
  return {
    name,
    channel: channel === 'channelOutOfRange' ? { key: 'equipment.form.noFreeChannel' } : channel,
  };
}
