import Joi from 'joi';

import { ROLES } from '@/domain/permissions';
import { normaliseEmail, validateEmail } from '@/domain/teams/emails';
import { MAX_GREENHOUSES_PER_MEMBER } from '@/domain/teams/limits';
import { LOCALES } from '@/domain/teams/types';

import { idSchema, nameSchema } from '../core/schemas';

export const emailSchema = Joi.string().custom((email: string, helpers) =>
  validateEmail(email) === null
    ? normaliseEmail(email)
    : helpers.message({ custom: '{{#label}} {{#value}} is not an email address' }),
);

export const initialProfileSchemas = {
  displayName: nameSchema.empty(null).optional(),
  locale: Joi.valid(...LOCALES)
    .empty(null)
    .optional(),
};

export const memberAccessSchemas = {
  role: Joi.valid(...ROLES),
  greenhouseIds: Joi.array().items(idSchema.optional()).max(MAX_GREENHOUSES_PER_MEMBER),
};
