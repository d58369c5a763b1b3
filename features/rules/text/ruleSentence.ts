import { getReverseAction } from '@/domain/control/rules/ruleSettings';
import type {
  RuleSettings,
  ScheduleSettings,
  SensorRuleSettings,
} from '@/domain/control/rules/types';
import type { TranslationKey } from '@/i18n/createI18n';

import {
  formatCondition,
  formatCycle,
  formatMinutes,
  formatScheduleHours,
  formatWeekdays,
  getReleaseCondition,
  type TextContext,
} from './phrases';

/** The clauses are joined with spaces, and their translations mark bold parts with `<b>`. */
export interface Sentence {
  clauseKeys: TranslationKey[];
  values: Record<string, string>;
}

function buildSensorSentence(context: TextContext, rule: SensorRuleSettings): Sentence {
  const { t } = context;
  const { operator, durationMin, cooldownMin, activeFrom, activeTo } = rule;
  const hasHours = activeFrom !== null && activeTo !== null && activeFrom !== activeTo;
  const clauseKeys: TranslationKey[] = [
    `rules.sentence.${hasHours ? 'triggerInHours' : 'trigger'}.${operator}`,
    `rules.sentence.${durationMin === null ? 'reverse' : 'timedReverse'}.${operator}`,
  ];
  if (hasHours) clauseKeys.push('rules.sentence.hoursEnd');

  const values = {
    ...formatCondition(context, rule),
    releaseLimit: formatCondition(context, getReleaseCondition(rule)).limit,
    action: t(`rules.actions.${rule.action}`),
    reverseAction: t(`rules.actions.${getReverseAction(rule.action)}`),
    ...(hasHours && { from: activeFrom, to: activeTo }),
    ...(durationMin !== null && {
      duration: formatMinutes(context, durationMin),
      cooldown: formatMinutes(context, cooldownMin ?? durationMin),
    }),
  };
  return { clauseKeys, values };
}

function buildScheduleSentence(context: TextContext, schedule: ScheduleSettings): Sentence {
  const { t } = context;
  const days = formatWeekdays(context, schedule.weekdays);
  return {
    clauseKeys: [schedule.cycle === null ? 'rules.sentence.schedule' : 'rules.sentence.cycle'],
    values: {
      hours: formatScheduleHours(context, schedule),
      days: days === null ? t('rules.everyDay') : t('rules.onDays', { days }),
      ...(schedule.cycle && formatCycle(context, schedule.cycle)),
    },
  };
}

export function buildRuleSentence(
  context: TextContext,
  settings: RuleSettings,
  equipmentName: string,
): Sentence {
  const { clauseKeys, values } =
    settings.kind === 'sensor'
      ? buildSensorSentence(context, settings)
      : buildScheduleSentence(context, settings);
  return { clauseKeys, values: { ...values, equipmentName } };
}
