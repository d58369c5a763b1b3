import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { RADIUS, SPACING } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { ACCESS_COLUMN_WIDTH } from './TeamRow';

const ROW_COUNT = 4;

/** Has the layout of TeamRow, so that the rows keep their positions when the members load. */
export function TeamSkeleton(): ReactElement {
  const isPhone = useBreakpoint() === 'phone';
  const roleChip = <Skeleton width={80} height={24} radius={RADIUS.pill} />;
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <Skeleton width={40} height={40} radius={20} />
          <View style={styles.lines}>
            <Skeleton width="50%" />
            <Skeleton width="65%" height={14} />
            {isPhone && roleChip}
          </View>
          {!isPhone && <View style={styles.accessColumn}>{roleChip}</View>}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.row,
  },
  lines: { flex: 1, minHeight: 42, justifyContent: 'center', gap: SPACING.sm },
  accessColumn: { width: ACCESS_COLUMN_WIDTH },
});
