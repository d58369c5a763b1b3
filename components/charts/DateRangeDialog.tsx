import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  getLastDays,
  getLocalDate,
  getSelectionDates,
  validateDateRange,
  type DateRange,
  type RangeSelection,
} from '@/domain/history/ranges';
import { useNow } from '@/hooks/useNow';

import { Dialog } from '../Dialog';
import { DateField } from '../form/DateField';
import { Pill } from '../Pill';

interface DateRangeDialogProps {
  /** The range whose dates the fields start from. */
  selection: RangeSelection;
  timezone: string;
  maxDayCount: number;
  onApply: (dates: DateRange) => void;
  onDismiss: () => void;
}

export function DateRangeDialog({
  selection,
  timezone,
  maxDayCount,
  onApply,
  onDismiss,
}: DateRangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [dates, setDates] = useState(() => getSelectionDates(selection, timezone, now));
  const today = getLocalDate(now, timezone);
  const error = validateDateRange(dates, { maxDayCount, timezone, now });
  const errorMessage = error
    ? t(`history.range.errors.${error}`, { dayCount: maxDayCount })
    : undefined;
  const isEndInvalid = error === 'endBeforeStart';

  return (
    <Dialog
      visible
      title={t('history.range.chooseDates')}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), variant: 'outline', onPress: onDismiss },
        {
          label: t('history.range.apply'),
          disabled: error !== null,
          onPress: () => onApply(dates),
        },
      ]}
    >
      <DateField
        label={t('history.range.startDate')}
        value={dates.startDate}
        maxDate={today}
        error={isEndInvalid ? undefined : errorMessage}
        onChange={(startDate) => setDates({ ...dates, startDate })}
      />
      <DateField
        label={t('history.range.endDate')}
        value={dates.endDate}
        maxDate={today}
        error={isEndInvalid ? errorMessage : undefined}
        hint={error ? undefined : t('history.range.hint', { dayCount: maxDayCount })}
        onChange={(endDate) => setDates({ ...dates, endDate })}
      />
      <Pill
        label={t('history.range.lastDays', { dayCount: maxDayCount })}
        onPress={() => onApply(getLastDays(maxDayCount, timezone, now))}
        style={styles.shortcut}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignSelf: 'flex-start' },
});
