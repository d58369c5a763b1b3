import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AccentCard } from '@/components/AccentCard';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { SwipeableRow } from '@/components/SwipeableRow';
import { getGreenhousePath } from '@/constants/paths';
import { SPACING } from '@/constants/theme';
import type { AlertGroup } from '@/domain/alerts/groupRepeatedAlerts';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useCallable } from '@/hooks/useCallable';
import { useDevices } from '@/hooks/useGreenhouseData';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { formatAlertText } from '@/i18n/alertText';

import { Acknowledgement } from './Acknowledgement';
import { AlertAdvice } from './AlertAdvice';
import { getAlertIcon, getAlertTone } from './alertAppearance';
import { AlertRepeats } from './AlertRepeats';
import { AlertTiming } from './AlertTiming';
import { formatResolvedAlertText } from './formatResolvedAlertText';

/** In a narrower window, the body would wrap just before its value. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 360;

interface AlertCardProps {
  group: AlertGroup;
  greenhouse: Greenhouse;
}

export const AlertCard = memo(function AlertCard({
  group,
  greenhouse,
}: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WINDOW_WIDTH;
  const isOnline = useIsOnline();
  const acknowledgeAlert = useCallable('acknowledgeAlert');
  const devices = getQueryData(useDevices(greenhouse.id)) ?? [];
  const alert = group.latestAlert;
  const canAcknowledge = usePermission('acknowledgeAlerts') && alert.status === 'open';

  async function handleAcknowledge(): Promise<void> {
    const result = await acknowledgeAlert.call({ alertId: alert.id });
    if (result.status === 'success') showToast({ message: t('alerts.acknowledgeDone') });
  }

  const { timezone } = greenhouse;
  const tone = getAlertTone(alert);
  const formatText = alert.status === 'resolved' ? formatResolvedAlertText : formatAlertText;
  const { title, body } = formatText(t, alert, greenhouse);
  const subtitle = isNarrow ? body.replace(' · ', '\n') : body;
  const needsDeviceName = alert.kind === 'threshold' && devices.length > 1;
  const card = (
    <AccentCard tone={tone} padded={false}>
      <ListRow
        title={title}
        subtitle={needsDeviceName ? `${subtitle}\n${alert.deviceName}` : subtitle}
        leading={<IconBadge icon={getAlertIcon(alert)} tone={tone} />}
        onPress={() => router.navigate(getGreenhousePath(greenhouse.id))}
      />
      <View style={styles.details}>
        <AlertAdvice alert={alert} />
        <Divider />
        <View style={[styles.footer, (isLargeText || !canAcknowledge) && styles.wrappingFooter]}>
          <AlertTiming
            alert={alert}
            device={devices.find(({ id }) => id === alert.deviceId)}
            timezone={timezone}
          />
          <Acknowledgement alert={alert} timezone={timezone} />
          {canAcknowledge && (
            <Button
              label={t('alerts.acknowledge')}
              aria-label={t('alerts.acknowledgeAlert', { title })}
              variant="text"
              compact
              loading={acknowledgeAlert.isPending}
              disabled={!isOnline}
              onPress={handleAcknowledge}
              style={styles.button}
            />
          )}
        </View>
        {group.alerts.length > 1 && <AlertRepeats group={group} timezone={timezone} />}
      </View>
    </AccentCard>
  );
  if (!canAcknowledge) return card;

  return (
    <SwipeableRow
      action={{
        label: t('alerts.acknowledge'),
        icon: 'checkmark-done',
        onPress: handleAcknowledge,
      }}
      disabled={!isOnline}
    >
      {card}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  wrappingFooter: { flexWrap: 'wrap' },
  button: { marginVertical: -SPACING.md },
});
