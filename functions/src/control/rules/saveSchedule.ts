import Joi from 'joi';

import { ISO_WEEKDAYS } from '@/domain/control/rules/schedules';
import type { ScheduleSettings } from '@/domain/control/rules/types';
import { validateSchedule } from '@/domain/control/rules/validation';

import { defineCallable } from '../../core/defineCallable';
import { assertNoFieldErrors } from '../../core/fieldErrors';
import { runIdempotentTransaction } from '../../core/idempotency';
import { timeOfDaySchema } from '../../core/schemas';
import { commonRuleSchemas } from './schemas';
import { storeRule } from './storeRule';

export const saveSchedule = defineCallable<'saveSchedule'>(
  {
    ...commonRuleSchemas,
    activeFrom: timeOfDaySchema,
    activeTo: timeOfDaySchema,
    weekdays: Joi.array()
      .max(ISO_WEEKDAYS.length)
      .items(Joi.valid(...ISO_WEEKDAYS)),
    cycle: Joi.object({ onMin: Joi.number(), offMin: Joi.number() }).allow(null),
  },
  ({ requestId, ruleId, greenhouseId, ...fields }, context) => {
    const weekdays = ISO_WEEKDAYS.filter((weekday) => fields.weekdays.includes(weekday));
    const settings: ScheduleSettings = { ...fields, kind: 'schedule', weekdays };
    assertNoFieldErrors(validateSchedule(settings), settings);
    return runIdempotentTransaction(context, 'saveSchedule', requestId, (transaction) =>
      storeRule(transaction, greenhouseId, ruleId, settings),
    );
  },
);
