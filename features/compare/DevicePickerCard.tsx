import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DevicePicker } from '@/components/charts/DevicePicker';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import type { ComparedGreenhouse } from './useComparison';

interface DevicePickerCardProps {
  comparison: readonly ComparedGreenhouse[];
  preferredDeviceIds: readonly string[];
  onChange: (preferredDeviceIds: string[]) => void;
}

/** A device picker for each greenhouse in which several devices report the metric. */
export function DevicePickerCard({
  comparison,
  preferredDeviceIds,
  onChange,
}: DevicePickerCardProps): ReactElement | null {
  const { t } = useTranslation();
  const rows = comparison.filter(({ devices }) => devices.length > 1);
  if (rows.length === 0) return null;

  function selectDevice({ devices }: ComparedGreenhouse, deviceId: string): void {
    const otherIds = preferredDeviceIds.filter((id) => !devices.some((device) => device.id === id));
    onChange([...otherIds, deviceId]);
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label">
        {t('compare.measuredBy')}
      </Text>
      {rows.map((row) => (
        <View key={row.greenhouse.id} style={styles.row}>
          <Text variant="bodySmall" numberOfLines={2} style={styles.name}>
            {row.greenhouse.name}
          </Text>
          <DevicePicker
            devices={row.devices}
            value={row.deviceId}
            onChange={(deviceId) => selectDevice(row, deviceId)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1, minWidth: 96 },
});
