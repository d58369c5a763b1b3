import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonList } from '@/components/SkeletonList';

export function AlertListSkeleton(): ReactElement {
  return (
    <SkeletonList
      rowCount={3}
      rowFooter={
        <>
          <Divider />
          <View style={styles.footer}>
            <Skeleton width={96} height={12} />
            <Skeleton width={88} />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
