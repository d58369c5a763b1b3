import Joi from 'joi';

import type { SensorRuleSettings } from '@/domain/control/rules/types';
import { validateRule } from '@/domain/control/rules/validation';
import { METRIC_KEYS, roundToStoredPrecision } from '@/domain/metrics';

import { defineCallable } from '../../core/defineCallable';
import { assertNoFieldErrors } from '../../core/fieldErrors';
import { runIdempotentTransaction } from '../../core/idempotency';
import { idSchema, timeOfDaySchema } from '../../core/schemas';
import type { Transaction } from '../../core/transaction';
import { commonRuleSchemas } from './schemas';
import { storeRule } from './storeRule';

function defaultToNull(schema: Joi.Schema): Joi.Schema {
  return schema.allow(null).optional().default(null);
}

async function loadOptionalSettings(
  transaction: Transaction,
  ruleId: string | undefined,
): Promise<Pick<SensorRuleSettings, 'cooldownMin' | 'sourceDeviceId'>> {
  const rule = ruleId === undefined ? null : await transaction.getDocument('rules', ruleId);
  return rule?.kind === 'sensor' ? rule : { cooldownMin: null, sourceDeviceId: null };
}

/** An omitted `cooldownMin` or `sourceDeviceId` keeps its stored value; null removes it. */
export const saveRule = defineCallable<'saveRule'>(
  {
    ...commonRuleSchemas,
    metric: Joi.valid(...METRIC_KEYS),
    operator: Joi.valid('gt', 'lt'),
    value: Joi.number().custom(roundToStoredPrecision),
    hysteresis: Joi.number().custom(roundToStoredPrecision),
    action: Joi.valid('on', 'off'),
    durationMin: defaultToNull(Joi.number()),
    cooldownMin: Joi.number().allow(null).optional(),
    activeFrom: defaultToNull(timeOfDaySchema),
    activeTo: defaultToNull(timeOfDaySchema),
    sourceDeviceId: idSchema.allow(null).optional(),
  },
  ({ requestId, ruleId, greenhouseId, ...fields }, context) =>
    runIdempotentTransaction(context, 'saveRule', requestId, async (transaction) => {
      const stored = await loadOptionalSettings(transaction, ruleId);
      const { cooldownMin = stored.cooldownMin, sourceDeviceId = stored.sourceDeviceId } = fields;
      const settings: SensorRuleSettings = {
        ...fields,
        kind: 'sensor',
        cooldownMin,
        sourceDeviceId,
      };
      assertNoFieldErrors(validateRule(settings), fields);
      return storeRule(transaction, greenhouseId, ruleId, settings);
    }),
);
