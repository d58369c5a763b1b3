import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { DeviceRow } from './DeviceRow';
import { LatestValues, type DeviceProps } from './LatestValues';

export function DeviceStatusCard({ greenhouse, device }: DeviceProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  return (
    <Card padded={false}>
      <DeviceRow device={device} />
      {device.latestReading !== null && (
        <View style={styles.reading}>
          <Divider />
          <Text variant="label">
            {t('devices.latestReading', { age: formatAge(now - device.latestReading.ts) })}
          </Text>
          <LatestValues greenhouse={greenhouse} device={device} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
