import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentCard } from '@/components/AccentCard';
import { CardGrid } from '@/components/CardGrid';
import { Quantity } from '@/components/Quantity';
import { StatusLine } from '@/components/StatusLine';
import { getGreenhousePath } from '@/constants/paths';
import { SPACING, TONES } from '@/constants/theme';
import type { MetricConditionInput } from '@/domain/greenhouses/metricConditions';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { MetricSparkline } from '@/features/history/MetricSparkline';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';

import { MetricLabel } from './MetricLabel';
import { useMetricViews, type MetricView } from './useMetricViews';

interface MetricTileProps {
  greenhouse: Greenhouse;
  metricView: MetricView;
}

function MetricTile({ greenhouse, metricView }: MetricTileProps): ReactElement {
  const { metric, deviceId, name, valueText, unit, status, accessibleName } = metricView;

  function openHistory(): void {
    const params = deviceId === null ? { metric } : { metric, deviceId };
    router.navigate({ pathname: getGreenhousePath(greenhouse.id, 'history'), params });
  }

  return (
    <AccentCard
      tone={status.tone}
      aria-label={accessibleName}
      onPress={openHistory}
      style={styles.tile}
    >
      <MetricLabel metric={metric} name={name} />
      <Quantity text={valueText} unit={unit} size="large" color={status.valueColor} />
      <View style={styles.sparkline}>
        <MetricSparkline
          greenhouse={greenhouse}
          deviceId={deviceId}
          metric={metric}
          tone={status.tone}
        />
      </View>
      <StatusLine
        icon={status.icon}
        text={status.text}
        color={TONES[status.tone].content}
        compact
        weight="semibold"
        style={styles.status}
      />
    </AccentCard>
  );
}

export function MetricTiles(
  props: MetricConditionInput & { greenhouse: Greenhouse },
): ReactElement {
  const isLargeText = useIsLargeText();
  const metricViews = useMetricViews(props, useNow());
  return (
    <CardGrid columnCount={isLargeText ? 1 : 2}>
      {metricViews.map((metricView) => (
        <MetricTile key={metricView.metric} greenhouse={props.greenhouse} metricView={metricView} />
      ))}
    </CardGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  sparkline: { flexGrow: 1, marginBottom: SPACING.xs },
  // The negative margin keeps a usual pH or EC limit on one line at 320 dp.
  status: { marginRight: -SPACING.sm },
});
