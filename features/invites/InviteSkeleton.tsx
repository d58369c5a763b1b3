import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { FormCard } from '@/features/auth/FormCard';

export function InviteSkeleton(): ReactElement {
  return (
    <FormCard>
      <SkeletonGroup style={styles.group}>
        <Skeleton width={64} height={64} radius={32} />
        <Skeleton width="60%" height={20} />
        <Skeleton width="80%" height={12} />
        <Skeleton height={132} radius={RADIUS.row} />
        <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
      </SkeletonGroup>
    </FormCard>
  );
}

const styles = StyleSheet.create({ group: { alignItems: 'center' } });
