import Joi from 'joi';

import { idSchema, requestIdSchema } from '../../core/schemas';

/** The fields that `saveRule` and `saveSchedule` share. */
export const commonRuleSchemas = {
  requestId: requestIdSchema,
  ruleId: idSchema.empty(null).optional(),
  greenhouseId: idSchema,
  equipmentId: idSchema,
  enabled: Joi.boolean(),
};
