import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DevicePicker } from '@/components/charts/DevicePicker';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import type { ComparedGreenhouse } from './useComparison';

interface DeviceChoicesProps {
  comparison: readonly ComparedGreenhouse[];
  preferredDeviceIds: readonly string[];
  onChange: (preferredDeviceIds: string[]) => void;
}

/** A device picker for each greenhouse in which several devices report the metric. */
export function DeviceChoices({
  comparison,
  preferredDeviceIds,
  onChange,
}: DeviceChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  const choices = comparison.filter(({ devices }) => devices.length > 1);
  if (choices.length === 0) return null;

  function selectDevice({ devices }: ComparedGreenhouse, deviceId: string): void {
    const otherIds = preferredDeviceIds.filter((id) => !devices.some((device) => device.id === id));
    onChange([...otherIds, deviceId]);
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="caption" color="textSecondary">
        {t('compare.measuredBy')}
      </Text>
      {choices.map((choice) => (
        <View key={choice.greenhouse.id} style={styles.row}>
          <Text variant="bodySmall" numberOfLines={2} style={styles.name}>
            {choice.greenhouse.name}
          </Text>
          <DevicePicker
            devices={choice.devices}
            value={choice.deviceId}
            onChange={(deviceId) => selectDevice(choice, deviceId)}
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
