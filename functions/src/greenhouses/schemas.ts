import Joi from 'joi';

import { isIanaTimezone } from '@/domain/greenhouses/timezones';
import { GREENHOUSE_TYPES } from '@/domain/greenhouses/types';

import { nameSchema } from '../core/schemas';

export const greenhouseSettingsSchemas = {
  name: nameSchema,
  type: Joi.valid(...GREENHOUSE_TYPES),
  timezone: Joi.string()
    .max(64)
    .custom((timezone: string, helpers) =>
      isIanaTimezone(timezone)
        ? timezone
        : helpers.message({ custom: '{{#label}} {{#value}} is not an IANA time zone' }),
    ),
};
