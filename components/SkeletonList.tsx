import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { Card } from './Card';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonRow } from './SkeletonRow';

interface SkeletonListProps {
  rowCount?: number;
  /** Rendered in each card, below its row. */
  rowFooter?: ReactNode;
}

export function SkeletonList({ rowCount = 4, rowFooter }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.card}>
          <SkeletonRow />
          {rowFooter}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.row },
});
