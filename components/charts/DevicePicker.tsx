import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/domain/devices/types';

import { DropdownPill } from '../DropdownPill';

interface DevicePickerProps {
  devices: readonly Device[];
  value: string | null;
  onChange: (deviceId: string) => void;
}

/** Renders nothing unless there is a choice. */
export function DevicePicker({ devices, value, onChange }: DevicePickerProps): ReactElement | null {
  const { t } = useTranslation();
  if (value === null || devices.length < 2) return null;

  const options = devices.map(({ id, name, removedAt }) => ({
    value: id,
    label: removedAt === null ? name : t('history.removedDevice', { name }),
    icon: 'hardware-chip-outline' as const,
  }));
  return (
    <View style={styles.container}>
      <DropdownPill
        label={t('history.device')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the part of the touch target that lies outside the pill.
  container: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -6 },
});
