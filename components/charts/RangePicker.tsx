import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH, SPACING } from '@/constants/theme';
import { RANGE_PRESETS, type DateRange, type RangeSelection } from '@/domain/history/ranges';
import { useFormatters } from '@/hooks/useFormatters';

import { Button } from '../Button';
import { formatInputValue } from '../form/dateTimeInputModes';
import { SegmentedControl } from '../SegmentedControl';
import { DateRangeDialog } from './DateRangeDialog';

const RANGE_KINDS = [...RANGE_PRESETS, 'custom'] as const;

interface RangePickerProps {
  value: RangeSelection;
  /** Receives only valid ranges. */
  onChange: (selection: RangeSelection) => void;
  timezone: string;
  maxDayCount: number;
  disabled?: boolean;
}

export function RangePicker({
  value,
  onChange,
  disabled,
  ...dialogProps
}: RangePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dates = value.kind === 'custom' ? [...new Set([value.startDate, value.endDate])] : [];
  const datesText = dates.map((date) => formatInputValue('date', date, formatters)).join(' – ');

  function selectKind(kind: RangeSelection['kind']): void {
    if (kind === 'custom') setIsDialogOpen(true);
    else onChange({ kind });
  }

  function applyDates(dateRange: DateRange): void {
    setIsDialogOpen(false);
    onChange({ ...dateRange, kind: 'custom' });
  }

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label={t('history.range.label')}
          options={RANGE_KINDS.map((kind) => ({ value: kind, label: t(`history.range.${kind}`) }))}
          value={value.kind}
          disabled={disabled}
          onChange={selectKind}
          onReselect={selectKind}
          style={styles.kinds}
        />
        {value.kind === 'custom' && (
          <Button
            label={datesText}
            aria-label={t('history.range.changeDates', { dates: datesText })}
            icon="calendar-outline"
            variant="text"
            compact
            disabled={disabled}
            onPress={() => setIsDialogOpen(true)}
            style={styles.dates}
          />
        )}
      </View>
      {isDialogOpen && (
        <DateRangeDialog
          {...dialogProps}
          selection={value}
          onApply={applyDates}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  kinds: { width: '100%', maxWidth: MAX_WIDTH.form },
  dates: { marginVertical: -SPACING.sm },
});
