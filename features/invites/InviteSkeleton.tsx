import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryCard } from '@/components/navigation/EntryCard';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';

export function InviteSkeleton(): ReactElement {
  return (
    <EntryCard>
      <SkeletonGroup style={styles.group}>
        <Skeleton width={64} height={64} radius={32} />
        <Skeleton width="60%" height={24} />
        <Skeleton width="80%" />
        <Skeleton height={134} radius={RADIUS.row} style={styles.access} />
        <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
        <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
      </SkeletonGroup>
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center' },
  access: { marginVertical: SPACING.xs },
});
