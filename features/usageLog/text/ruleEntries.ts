import type {
  RuleSettings,
  ScheduleSettings,
  SensorRuleSettings,
} from '@/domain/control/rules/types';
import {
  formatCycle,
  formatMinutes,
  formatScheduleHours,
  formatWeekdays,
  getReleaseCondition,
} from '@/features/rules/text/phrases';
import { describeCondition, summariseRule } from '@/features/rules/text/ruleSummary';

import {
  formatEnabled,
  getNameById,
  listChanges,
  type EntryDescribers,
  type EntryText,
  type EntryTextContext,
  type FieldValues,
} from './entryText';

function formatSensorFields(context: EntryTextContext, rule: SensorRuleSettings): FieldValues {
  const { durationMin, cooldownMin, activeFrom, activeTo, sourceDeviceId } = rule;
  return {
    trigger: summariseRule(context, rule).headline,
    release: describeCondition(context, getReleaseCondition(rule)),
    duration: durationMin === null ? null : formatMinutes(context, durationMin),
    cooldown: cooldownMin === null ? null : formatMinutes(context, cooldownMin),
    hours: activeFrom === activeTo ? null : `${activeFrom}–${activeTo}`,
    sourceDevice: sourceDeviceId === null ? null : getNameById(context, sourceDeviceId),
  };
}

function formatScheduleFields(context: EntryTextContext, schedule: ScheduleSettings): FieldValues {
  return {
    hours: formatScheduleHours(context, schedule),
    days: formatWeekdays(context, schedule.weekdays) ?? context.t('rules.everyDay'),
    ...(schedule.cycle && formatCycle(context, schedule.cycle)),
  };
}

function formatRuleFields(context: EntryTextContext, rule: RuleSettings): FieldValues {
  return {
    equipment: getNameById(context, rule.equipmentId),
    status: formatEnabled(context, rule.enabled),
    ...(rule.kind === 'sensor'
      ? formatSensorFields(context, rule)
      : formatScheduleFields(context, rule)),
  };
}

function describeWholeRule(
  context: EntryTextContext,
  rule: RuleSettings,
  operation: 'create' | 'update' | 'enable' | 'disable' | 'delete',
): EntryText {
  const { headline, detail } = summariseRule(context, rule);
  return { sentenceKey: `usageLog.entries.${rule.kind}.${operation}`, notes: [headline, detail] };
}

export const RULE_DESCRIBERS: EntryDescribers<'saveRule' | 'deleteRule'> = {
  saveRule(context, { before, after }) {
    if (before === null) return describeWholeRule(context, after, 'create');

    const changes = listChanges(context, { before, after }, formatRuleFields);
    if (changes.length === 0) return describeWholeRule(context, after, 'update');
    if (changes.every(({ field }) => field === 'status')) {
      return describeWholeRule(context, after, after.enabled ? 'enable' : 'disable');
    }
    return { sentenceKey: `usageLog.entries.${after.kind}.update`, changes };
  },

  deleteRule: (context, { before }) => describeWholeRule(context, before, 'delete'),
};
