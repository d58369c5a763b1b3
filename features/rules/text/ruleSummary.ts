import type {
  RuleSettings,
  ScheduleSettings,
  SensorRuleSettings,
} from '@/domain/control/rules/types';

import {
  formatCondition,
  formatCycle,
  formatMinutes,
  formatScheduleHours,
  formatWeekdays,
  getReleaseCondition,
  type Condition,
  type TextContext,
} from './phrases';

/** The two lines under the equipment's name in the list of rules. */
export interface RuleSummary {
  headline: string;
  detail: string;
}

export function describeCondition(context: TextContext, condition: Condition): string {
  const values = formatCondition(context, condition);
  return context.t(`rules.summary.condition.${condition.operator}`, values);
}

function summariseSensorRule(context: TextContext, rule: SensorRuleSettings): RuleSummary {
  const { t } = context;
  const { limit } = formatCondition(context, getReleaseCondition(rule));
  const details: string[] = [t(`rules.summary.until.${rule.operator}`, { limit })];
  if (rule.durationMin !== null) {
    details.push(
      t('rules.summary.duration', { duration: formatMinutes(context, rule.durationMin) }),
    );
  }
  if (rule.activeFrom !== rule.activeTo) details.push(`${rule.activeFrom}–${rule.activeTo}`);
  return {
    headline: t(`rules.summary.${rule.action}`, { condition: describeCondition(context, rule) }),
    detail: details.join(' · '),
  };
}

function summariseSchedule(context: TextContext, schedule: ScheduleSettings): RuleSummary {
  const { t } = context;
  const hours = formatScheduleHours(context, schedule);
  return {
    headline:
      schedule.cycle === null
        ? t('rules.summary.schedule', { hours })
        : t('rules.summary.cycle', { hours, ...formatCycle(context, schedule.cycle) }),
    detail: formatWeekdays(context, schedule.weekdays) ?? t('rules.summary.everyDay'),
  };
}

export function summariseRule(context: TextContext, settings: RuleSettings): RuleSummary {
  return settings.kind === 'sensor'
    ? summariseSensorRule(context, settings)
    : summariseSchedule(context, settings);
}
