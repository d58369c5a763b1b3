import Joi from 'joi';

import { validateDayHours } from '@/domain/alerts/validateThreshold';
import type { DayHours } from '@/domain/greenhouses/types';
import { METRIC_KEYS } from '@/domain/metrics';

import { timeOfDaySchema } from '../core/schemas';

const limitSchemas = { min: Joi.number().allow(null), max: Joi.number().allow(null) };

export const thresholdInputsSchema = Joi.array()
  .max(METRIC_KEYS.length)
  .items(
    Joi.object({
      metric: Joi.valid(...METRIC_KEYS),
      ...limitSchemas,
      enabled: Joi.boolean(),
      nightLimits: Joi.object(limitSchemas).allow(null).optional(),
      delayMin: Joi.number().allow(null).optional(),
    }).optional(),
  )
  .unique('metric');

export const dayHoursSchema = Joi.object({ from: timeOfDaySchema, to: timeOfDaySchema }).custom(
  (dayHours: DayHours, helpers) =>
    validateDayHours(dayHours) === null
      ? dayHours
      : helpers.message({ custom: '{{#label}} must have different values for from and to' }),
);
