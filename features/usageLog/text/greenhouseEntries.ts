import type { GreenhouseLogDetails } from '@/domain/greenhouses/contract';
import type { GreenhouseSettings } from '@/domain/greenhouses/types';
import type { ReadingLogDetails } from '@/domain/readings/contract';
import { getTimezoneCity } from '@/i18n/timezoneNames';

import { listChanges, type EntryDescribers, type EntryTextContext } from './entryText';

function formatGreenhouseFields(
  { t, formatters }: EntryTextContext,
  { name, type, timezone }: GreenhouseSettings,
): Record<'name' | 'growingType' | 'timezone', string> {
  return {
    name,
    growingType: t(`common.greenhouseTypes.${type}`),
    timezone: getTimezoneCity(timezone, formatters.locale),
  };
}

export const GREENHOUSE_DESCRIBERS: EntryDescribers<
  keyof GreenhouseLogDetails | keyof ReadingLogDetails
> = {
  createGreenhouse(context, { after }) {
    const { growingType, timezone } = formatGreenhouseFields(context, after);
    return {
      sentenceKey: 'usageLog.entries.createGreenhouse',
      notes: [`${growingType} · ${timezone}`],
    };
  },
  updateGreenhouse: (context, detail) => ({
    sentenceKey: 'usageLog.entries.updateGreenhouse',
    changes: listChanges(context, detail, formatGreenhouseFields),
  }),
  deleteGreenhouse: () => ({ sentenceKey: 'usageLog.entries.deleteGreenhouse' }),
  exportReadings: (
    { t, formatters, greenhouseType },
    { startTime, endTime, timezone, metrics },
  ) => ({
    sentenceKey: 'usageLog.entries.exportReadings',
    notes: [
      t('usageLog.notes.period', {
        start: formatters.formatDateTime(startTime, timezone),
        // No-break spaces make a narrow row wrap before `end`, not between its date and time.
        end: formatters.formatDateTime(endTime, timezone).replaceAll(' ', '\u00A0'),
      }),
      metrics.map((metric) => formatters.getMetricName(metric, greenhouseType)).join(', '),
    ],
  }),
};
