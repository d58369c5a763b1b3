import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { Skeleton } from './Skeleton';

const PILL_WIDTHS = [76, 84, 112];

export function PillRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      {PILL_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={36} radius={RADIUS.pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
