import type { AlertLogDetails } from '@/domain/alerts/contract';
import type { ThresholdSettings } from '@/domain/alerts/types';
import { formatMinutes } from '@/features/rules/text/phrases';
import { formatAlertTitle } from '@/i18n/alertText';
import { formatLimitWithUnit } from '@/i18n/numberFormat';

import {
  formatEnabled,
  listChanges,
  type EntryDescribers,
  type EntryTextContext,
  type FieldValues,
} from './entryText';

function formatThresholdFields(
  context: EntryTextContext,
  { metric, min, max, nightLimits, delayMin, enabled }: ThresholdSettings,
): FieldValues {
  const formatLimit = (limit: number | null): string | null =>
    limit === null ? null : formatLimitWithUnit(metric, limit);
  return {
    min: formatLimit(min),
    max: formatLimit(max),
    nightLimits: formatEnabled(context, nightLimits !== null),
    nightMin: nightLimits && formatLimit(nightLimits.min),
    nightMax: nightLimits && formatLimit(nightLimits.max),
    delay: delayMin === null ? null : formatMinutes(context, delayMin),
    alerting: formatEnabled(context, enabled),
  };
}

export const ALERT_DESCRIBERS: EntryDescribers<keyof AlertLogDetails> = {
  updateThreshold: (context, detail) => ({
    sentenceKey: 'usageLog.entries.updateThreshold',
    values: {
      metric: context.formatters.getMetricNameInSentence(
        detail.after.metric,
        context.greenhouseType,
      ),
    },
    changes: listChanges(context, detail, formatThresholdFields),
  }),
  updateDayHours: (context, detail) => ({
    sentenceKey: 'usageLog.entries.updateDayHours',
    changes: listChanges(context, detail, (_context, { from, to }) => ({
      dayStart: from,
      nightStart: to,
    })),
  }),
  acknowledgeAlert: ({ t, greenhouseType }, cause, deviceName) => ({
    sentenceKey: 'usageLog.entries.acknowledgeAlert',
    values: { alert: formatAlertTitle(t, { ...cause, deviceName }, greenhouseType) },
  }),
};
