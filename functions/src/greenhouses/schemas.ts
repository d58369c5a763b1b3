import Joi from 'joi';
import { IANAZone } from 'luxon';

import { GREENHOUSE_TYPES } from '@/domain/greenhouses/types';

import { nameSchema } from '../core/schemas';

export const greenhouseSettingsSchemas = {
  name: nameSchema,
  type: Joi.valid(...GREENHOUSE_TYPES),
  timezone: Joi.string()
    .max(64)
    .custom((timezone: string, helpers) =>
      IANAZone.isValidZone(timezone)
        ? timezone
        : helpers.message({ custom: '{{#label}} {{#value}} is not an IANA time zone' }),
    ),
};
