import Joi from 'joi';

import { getRuleSettings } from '@/domain/control/rules/ruleSettings';

import { requireDocument, requireGreenhouseAccess } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { storeRule } from './storeRule';

export const setRuleEnabled = defineCallable<'setRuleEnabled'>(
  { ruleId: idSchema, enabled: Joi.boolean() },
  ({ ruleId, enabled }, context) =>
    runTransaction(context, async (transaction) => {
      const rule = await requireDocument(transaction, 'rules', ruleId);
      await requireGreenhouseAccess(transaction, rule.greenhouseId, 'editRules');
      // A repeated call must not reset the rule's state, which would restart its timer.
      if (rule.enabled !== enabled) {
        await storeRule(transaction, rule.greenhouseId, ruleId, {
          ...getRuleSettings(rule),
          enabled,
        });
      }
      return null;
    }),
);
