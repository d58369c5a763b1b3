import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { getGreenhousePath } from '@/constants/paths';
import { SPACING } from '@/constants/theme';
import { getGreenhouseFreshness } from '@/domain/greenhouses/freshness';
import { getGreenhouseStatus } from '@/domain/greenhouses/greenhouseStatus';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { GreenhouseBanner } from '@/features/greenhouses/GreenhouseBanner';
import { MetricGrid } from '@/features/greenhouses/MetricGrid';
import { useMetricViews } from '@/features/greenhouses/useMetricViews';
import { getQueryData } from '@/hooks/queries/queryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useDevices, useThresholds, useUnresolvedAlerts } from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/useSession';

import { listStatusChips } from './statusChips';

function SetupPrompt({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.prompt}>
      <IconBadge icon="hardware-chip" />
      <Text variant="bodySmall" style={styles.promptText}>
        {message}
      </Text>
      <Icon name="chevron-forward" color="textSecondary" />
    </View>
  );
}

/** Subscribes to its own greenhouse's documents, so that a reading renders only this card. */
export const GreenhouseCard = memo(function GreenhouseCard({
  greenhouse,
}: {
  greenhouse: Greenhouse;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const messageKey = usePermission('manageDevices') ? 'ownerMessage' : 'memberMessage';
  const devices = getQueryData(useDevices(greenhouse.id)) ?? [];
  const thresholds = getQueryData(useThresholds(greenhouse.id)) ?? [];
  const unresolvedAlerts = getQueryData(useUnresolvedAlerts(greenhouse.id)) ?? [];

  const metricViews = useMetricViews({ greenhouse, devices, thresholds }, now);
  const status = getGreenhouseStatus({ greenhouse, devices, thresholds, unresolvedAlerts }, now);
  const openAlertCount = unresolvedAlerts.filter((alert) => alert.status === 'open').length;
  const chips = listStatusChips(t, status, openAlertCount);

  const freshness = getGreenhouseFreshness(devices, now);
  const hasReading = 'ageMs' in freshness;
  const typeName = t(`common.greenhouseTypes.${greenhouse.type}`);
  const subtitle = hasReading ? `${typeName} · ${formatAge(freshness.ageMs)}` : typeName;
  const setupMessage = hasReading ? null : t(`greenhouses.${freshness.status}.${messageKey}`);
  const accessibleName = [
    greenhouse.name,
    subtitle,
    ...chips.map((chip) => chip.accessibleName),
    setupMessage ?? metricViews.map((view) => view.accessibleName).join('; '),
  ].join(', ');

  return (
    <Card
      padded={false}
      aria-label={accessibleName}
      onPress={() => router.navigate(getGreenhousePath(greenhouse.id))}
      style={styles.card}
    >
      <GreenhouseBanner
        type={greenhouse.type}
        title={greenhouse.name}
        subtitle={subtitle}
        hasData={freshness.status === 'fresh'}
      >
        {chips.map(({ label, tone, icon }) => (
          <StatusChip key={label} label={label} tone={tone} icon={icon} style={styles.chip} />
        ))}
      </GreenhouseBanner>
      <View style={styles.body}>
        {setupMessage === null ? (
          <MetricGrid metricViews={metricViews} />
        ) : (
          <SetupPrompt message={setupMessage} />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  chip: { flexShrink: 1 },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  promptText: { flex: 1 },
});
