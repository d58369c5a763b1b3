import type { SwitchCause } from '@/domain/control/commands/types';
import type { ControlLogDetails } from '@/domain/control/contract';
import type { EquipmentSettings } from '@/domain/control/equipment/types';
import type { RuleSettings } from '@/domain/control/rules/types';
import { formatMinutes } from '@/features/rules/text/phrases';
import { summariseRule } from '@/features/rules/text/ruleSummary';
import { describeCause } from '@/features/rules/text/switchCause';

import {
  getNameById,
  listChanges,
  type EntryDescribers,
  type EntryText,
  type EntryTextContext,
  type FieldValues,
} from './entryText';

type EquipmentAction = Exclude<keyof ControlLogDetails, 'saveRule' | 'deleteRule'>;

function formatEquipmentFields(
  context: EntryTextContext,
  settings: EquipmentSettings,
): FieldValues {
  return {
    name: settings.name,
    kind: context.t(`common.equipmentKinds.${settings.kind}`),
    device: getNameById(context, settings.deviceId),
    channel: String(settings.channel),
  };
}

function listEquipmentNotes(
  { t }: EntryTextContext,
  { kind, channel }: EquipmentSettings,
): string[] {
  return [`${t(`common.equipmentKinds.${kind}`)} · ${t('usageLog.notes.channel', { channel })}`];
}

function findCauseRule(cause: SwitchCause): RuleSettings | null {
  if (cause.kind === 'restore') return findCauseRule(cause.originalCause);
  return 'rule' in cause ? cause.rule : null;
}

function describeAutomaticSwitch(
  context: EntryTextContext,
  { action, cause }: ControlLogDetails['switchAutomatically'],
): EntryText {
  const { t } = context;
  const rule = findCauseRule(cause);
  const isRuleDecision = ['ruleTriggered', 'ruleReleased', 'ruleTimerEnded'].includes(cause.kind);
  const actor = rule !== null && isRuleDecision ? rule.kind : 'system';
  // The rule's summary already states why a schedule switches and why a sensor rule triggers.
  const needsReason = actor !== 'schedule' && cause.kind !== 'ruleTriggered';

  const notes: string[] = [];
  if (needsReason) notes.push(t('usageLog.notes.reason', { cause: describeCause(context, cause) }));
  if (rule !== null) {
    const summary = summariseRule(context, rule).headline;
    notes.push(needsReason ? t(`usageLog.notes.${rule.kind}`, { summary }) : summary);
  }
  return {
    sentenceKey: `usageLog.entries.switchAutomatically.${actor}`,
    values: { action: t(`rules.actions.${action}`) },
    notes,
  };
}

export const EQUIPMENT_DESCRIBERS: EntryDescribers<EquipmentAction> = {
  switchEquipment(context, { action, durationMin }) {
    const values = { action: context.t(`rules.actions.${action}`) };
    if (durationMin === null) return { sentenceKey: 'usageLog.entries.switchEquipment', values };
    // No-break spaces keep the number and its unit on one line.
    const duration = formatMinutes(context, durationMin).replaceAll(' ', '\u00A0');
    return { sentenceKey: 'usageLog.entries.switchForDuration', values: { ...values, duration } };
  },
  switchAutomatically: describeAutomaticSwitch,
  setEquipmentMode: (_context, { after }) => ({
    sentenceKey: `usageLog.entries.setEquipmentMode.${after}`,
  }),
  createEquipment: (context, { after }) => ({
    sentenceKey: 'usageLog.entries.createEquipment',
    notes: listEquipmentNotes(context, after),
  }),
  updateEquipment: (context, detail) => ({
    sentenceKey: 'usageLog.entries.updateEquipment',
    changes: listChanges(context, detail, formatEquipmentFields),
  }),
  removeEquipment: (context, { before }) => ({
    sentenceKey: 'usageLog.entries.removeEquipment',
    notes: listEquipmentNotes(context, before),
  }),
};
