import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';

function RuleCardSkeleton(): ReactElement {
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={40} height={40} radius={20} />
        <View style={styles.lines}>
          <Skeleton width="50%" />
          <Skeleton width="90%" height={12} />
          <Skeleton width="40%" height={12} />
        </View>
        <Skeleton width={50} height={30} radius={RADIUS.pill} />
      </View>
      <Divider inset />
      <View style={styles.footer}>
        <Skeleton width="40%" height={12} />
      </View>
    </Card>
  );
}

export function RulesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width={112} height={20} style={styles.sectionTitle} />
      <RuleCardSkeleton />
      <RuleCardSkeleton />
      <Skeleton width={96} height={20} style={styles.sectionTitle} />
      <RuleCardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: SPACING.md },
  card: { borderRadius: RADIUS.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
  footer: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
