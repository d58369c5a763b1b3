import Joi from 'joi';

import { EQUIPMENT_KINDS, type EquipmentSettings } from '@/domain/control/types';

import { idSchema, nameSchema } from '../../core/schemas';

export const equipmentSettingsSchemas = {
  deviceId: idSchema,
  name: nameSchema,
  kind: Joi.valid(...EQUIPMENT_KINDS),
  channel: Joi.number(),
};

export function getEquipmentSettings({
  deviceId,
  name,
  kind,
  channel,
}: EquipmentSettings): EquipmentSettings {
  return { deviceId, name, kind, channel };
}
