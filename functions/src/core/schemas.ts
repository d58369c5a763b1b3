import Joi from 'joi';

import { MAX_NAME_LENGTH, normaliseName, validateName } from '@/domain/names';
import { TIME_OF_DAY_PATTERN } from '@/domain/time';

/** Excludes `/`, `.` and `__reserved__`, which Firestore does not accept as a document ID. */
export const idSchema = Joi.string()
  .max(128)
  .pattern(/^[A-Za-z0-9][\w-]*$/, 'document ID');

export const requestIdSchema = Joi.string().max(128).empty(null).optional();

export const timeOfDaySchema = Joi.string().pattern(TIME_OF_DAY_PATTERN, 'HH:mm');

export const nameSchema = Joi.string().custom((name: string, helpers) =>
  validateName(name) === null
    ? normaliseName(name)
    : helpers.message({ custom: `{{#label}} must have 1 to ${MAX_NAME_LENGTH} characters` }),
);
