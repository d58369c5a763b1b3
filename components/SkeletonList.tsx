import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonListProps {
  rowCount?: number;
  /** Rendered in each card, below its row. */
  rowFooter?: ReactNode;
}

/** The loading state of a list of rows that have a badge and two lines of text. */
export function SkeletonList({ rowCount = 4, rowFooter }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={40} height={40} radius={20} />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
          {rowFooter}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
