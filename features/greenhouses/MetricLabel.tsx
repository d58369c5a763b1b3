import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MetricIcon } from '@/components/MetricIcon';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import type { MetricView } from './useMetricViews';

export function MetricLabel({ metric, name }: Pick<MetricView, 'metric' | 'name'>): ReactElement {
  return (
    <View style={styles.row}>
      <MetricIcon metric={metric} />
      <Text variant="caption" color="textSecondary" style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
