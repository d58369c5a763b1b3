import Joi from 'joi';
import { IANAZone } from 'luxon';

import { GREENHOUSE_TYPES } from '@/domain/greenhouses/types';

import { nameSchema } from '../core/schemas';

/** Node 22 also accepts an offset such as `+07:00`, which a phone may not be able to format. */
function isIanaTimezone(timezone: string): boolean {
  return /^[a-z]/i.test(timezone) && IANAZone.isValidZone(timezone);
}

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
