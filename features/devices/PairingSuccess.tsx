import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getGreenhousePath } from '@/constants/paths';
import { canOpenAlert } from '@/domain/alerts/thresholdSettings';
import { getQueryData } from '@/hooks/queries/queryState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useThresholds } from '@/hooks/useGreenhouseData';

import { ConnectedBadge } from './ConnectedBadge';
import { LatestValues, type DeviceProps } from './LatestValues';

export function PairingSuccess({ greenhouse, device }: DeviceProps): ReactElement {
  const { t } = useTranslation();
  const thresholds = getQueryData(useThresholds(greenhouse.id)) ?? [];
  const needsLimits = !thresholds.some(canOpenAlert);
  useAnnouncement(t('devices.pairing.connected'));

  return (
    <>
      <Card>
        <ConnectedBadge />
        <View>
          <Text role="heading" aria-level={2} variant="display" align="center">
            {t('devices.pairing.connected')}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('devices.pairing.connectedMessage', { name: device.name })}
          </Text>
        </View>
        <Divider />
        <LatestValues greenhouse={greenhouse} device={device} />
        {needsLimits && <Notice icon="notifications" message={t('devices.pairing.limitsPrompt')} />}
      </Card>
      {needsLimits && (
        <Button
          label={t('devices.pairing.setLimits')}
          onPress={() => router.replace(getGreenhousePath(greenhouse.id, 'thresholds?setup=true'))}
        />
      )}
      <Button
        variant={needsLimits ? 'outline' : 'primary'}
        label={t('devices.pairing.viewReadings')}
        onPress={() => router.dismissTo(getGreenhousePath(greenhouse.id))}
      />
    </>
  );
}
