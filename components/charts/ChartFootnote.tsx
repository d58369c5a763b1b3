import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Resolution } from '@/domain/history/plan';
import { useTimezoneNote } from '@/hooks/useTimezoneNote';

import { Text } from '../Text';

interface ChartFootnoteProps {
  timezone: string;
  resolution: Resolution;
  /** Follows the time zone on its line. */
  detail: string | null;
  hasLimitBand?: boolean;
}

export function ChartFootnote({
  timezone,
  resolution,
  detail,
  hasLimitBand = false,
}: ChartFootnoteProps): ReactElement {
  const { t } = useTranslation();
  const timezoneNote = useTimezoneNote(timezone);
  const lines = [detail === null ? timezoneNote : `${timezoneNote} · ${detail}`];
  if (resolution === 'hourly') lines.push(t('history.notes.hourly'));
  if (hasLimitBand) lines.push(t('history.notes.limitBand'));
  return (
    <View>
      {lines.map((line) => (
        <Text key={line} variant="caption" color="textSecondary" align="center">
          {line}
        </Text>
      ))}
    </View>
  );
}
