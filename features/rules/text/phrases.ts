import type { TFunction } from 'i18next';

import { getReleaseValue } from '@/domain/control/rules/ruleSettings';
import { ISO_WEEKDAYS } from '@/domain/control/rules/schedules';
import type { ScheduleSettings, SensorRuleSettings } from '@/domain/control/rules/types';
import type { GreenhouseType } from '@/domain/greenhouses/types';
import { MINUTE_MS } from '@/domain/time';
import type { Formatters } from '@/i18n/formatters';
import { formatLimitWithUnit } from '@/i18n/numberFormat';

/** Shown for NaN, which an editor's draft holds while a number field is empty or invalid. */
const INCOMPLETE_VALUE = '…';

export interface TextContext {
  t: TFunction;
  formatters: Formatters;
  greenhouseType: GreenhouseType | undefined;
}

export type Condition = Pick<SensorRuleSettings, 'metric' | 'operator' | 'value'>;

/** The condition under which the rule reverses its action. */
export function getReleaseCondition(rule: SensorRuleSettings): Condition {
  const operator = rule.operator === 'gt' ? 'lt' : 'gt';
  return { metric: rule.metric, operator, value: getReleaseValue(rule) };
}

export function formatCondition(
  { formatters, greenhouseType }: TextContext,
  { metric, value }: Condition,
): { metric: string; limit: string } {
  return {
    metric: formatters.getMetricNameInSentence(metric, greenhouseType),
    limit: Number.isNaN(value) ? INCOMPLETE_VALUE : formatLimitWithUnit(metric, value),
  };
}

export function formatMinutes({ formatters }: TextContext, durationMin: number): string {
  if (Number.isNaN(durationMin)) return INCOMPLETE_VALUE;
  return formatters.formatDuration(durationMin * MINUTE_MS, 'hours');
}

export function formatCycle(
  context: TextContext,
  { onMin, offMin }: NonNullable<ScheduleSettings['cycle']>,
): { onDuration: string; offDuration: string } {
  return { onDuration: formatMinutes(context, onMin), offDuration: formatMinutes(context, offMin) };
}

export function formatScheduleHours(
  { t }: TextContext,
  { activeFrom: from, activeTo: to }: ScheduleSettings,
): string {
  if (from < to) return t('rules.hours.sameDay', { from, to });
  if (from > to) return t('rules.hours.overnight', { from, to });
  return from === '00:00' ? t('rules.hours.allDay') : t('rules.hours.fullDay', { from });
}

/** Null when `weekdays` holds all seven. */
export function formatWeekdays({ t, formatters }: TextContext, weekdays: number[]): string | null {
  const names = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    formatters.getWeekdayName(weekday),
  );
  if (names.length === ISO_WEEKDAYS.length) return null;
  return names.length === 0 ? INCOMPLETE_VALUE : names.join(t('rules.daySeparator'));
}
