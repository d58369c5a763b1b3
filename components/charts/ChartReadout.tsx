import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { Button } from '../Button';
import type { ChartCursor } from './useChartCursor';

interface ChartReadoutProps {
  cursor: ChartCursor;
  children: ReactNode;
}

/** The row above a chart. A selection persists after the touch ends, so a button clears it. */
export function ChartReadout({ cursor, children }: ChartReadoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {cursor.isSelected && (
        <Button
          label={t('history.chart.showLatest')}
          icon="play-skip-forward"
          variant="text"
          compact
          onPress={() => cursor.selectTime(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  content: { flex: 1 },
});
