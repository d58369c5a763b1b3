import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RichText } from '@/components/RichText';
import { Text } from '@/components/Text';
import type { LogEntry } from '@/domain/usageLog/types';
import { useFormatters } from '@/hooks/useFormatters';

import { describeEntry } from './text/describeEntry';
import type { LogLookups } from './useLogLookups';

export interface LogEntryTextProps {
  entry: LogEntry;
  timezone: string;
  lookups: LogLookups;
}

export function LogEntryText({ entry, timezone, lookups }: LogEntryTextProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { userName, greenhouseName, targetName } = entry;
  const greenhouseType =
    greenhouseName === null ? undefined : lookups.greenhouseTypesByName.get(greenhouseName);
  const context = { t, formatters, timezone, greenhouseType, namesById: lookups.namesById };
  const { sentenceKey, values, changes = [], notes = [] } = describeEntry(context, entry);

  return (
    <>
      <RichText
        variant="bodySmall"
        translationKey={sentenceKey}
        values={{ user: userName ?? t('common.appName'), target: targetName, ...values }}
      />
      {changes.map(({ field, before, after }) => (
        <RichText
          key={field}
          variant="caption"
          translationKey="usageLog.change"
          values={{
            field: t(`usageLog.fields.${field}`),
            before: before ?? t('usageLog.values.unset'),
            after: after ?? t('usageLog.values.unset'),
          }}
        />
      ))}
      {notes.map((note) => (
        <Text key={note} variant="caption" color="textSecondary">
          {note}
        </Text>
      ))}
    </>
  );
}
