import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { SPACING } from '@/constants/theme';

const ROW_COUNT = 6;

/** Reserves the space of one day's heading and its card of entries. */
export function LogSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width={72} height={24} style={styles.heading} />
      <Card style={styles.card}>
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            <View style={styles.row}>
              <Skeleton width={40} height={40} radius={20} />
              <View style={styles.lines}>
                <Skeleton width="40%" height={12} />
                <Skeleton width="85%" />
                <Skeleton width="60%" height={12} />
              </View>
            </View>
          </Fragment>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
  card: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
