import { Duration } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CopyField } from '@/components/form/CopyField';
import { IconBadge } from '@/components/IconBadge';
import { ProgressBar } from '@/components/ProgressBar';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatDeviceCode } from '@/domain/devices/deviceCodes';
import { PAIRING_TIMEOUT_MS } from '@/domain/devices/pairing';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

interface PairingInstructionsProps {
  deviceId: string;
  pairingCode: string;
  remainingMs: number;
}

export function PairingInstructions({
  deviceId,
  pairingCode,
  remainingMs,
}: PairingInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { settings } = useServices();
  // A phone that joins the controller's own setup network has no internet until it leaves it.
  const isOnline = useIsOnline();
  const time = Duration.fromMillis(Math.min(remainingMs, PAIRING_TIMEOUT_MS)).toFormat('m:ss');

  return (
    <>
      <Card>
        <View>
          <Text role="heading" aria-level={2} variant="heading">
            {t('devices.pairing.title')}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('devices.pairing.message')}
          </Text>
        </View>
        <CopyField
          prominent
          testID="device-id"
          label={t('devices.pairing.deviceId')}
          value={formatDeviceCode(deviceId)}
        />
        <CopyField
          prominent
          testID="pairing-code"
          label={t('devices.pairing.code')}
          value={formatDeviceCode(pairingCode)}
        />
        <CopyField label={t('devices.pairing.serverAddress')} value={settings.deviceApiUrl} />
      </Card>
      <Card>
        <View style={styles.statusRow}>
          <IconBadge
            icon={isOnline ? <ActivityIndicator color={colors.primary} /> : 'cloud-offline'}
          />
          <RowText
            title={t(isOnline ? 'devices.pairing.waiting' : 'devices.pairing.waitingOffline')}
            titleWeight="semibold"
            subtitle={t('devices.pairing.expiresIn', { time })}
          />
        </View>
        <ProgressBar
          label={t('devices.pairing.timeLeft')}
          progress={remainingMs / PAIRING_TIMEOUT_MS}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
