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
}

export function ChartFootnote({ timezone, resolution, detail }: ChartFootnoteProps): ReactElement {
  const { t } = useTranslation();
  const timezoneNote = useTimezoneNote(timezone);
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {detail === null ? timezoneNote : `${timezoneNote} · ${detail}`}
      </Text>
      {resolution === 'hourly' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('history.notes.hourly')}
        </Text>
      )}
    </View>
  );
}
