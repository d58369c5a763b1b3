import Joi from 'joi';

import { EQUIPMENT_KINDS } from '@/domain/control/equipment/types';

import { idSchema, nameSchema } from '../../core/schemas';

export const equipmentSettingsSchemas = {
  deviceId: idSchema,
  name: nameSchema,
  kind: Joi.valid(...EQUIPMENT_KINDS),
  channel: Joi.number(),
};
