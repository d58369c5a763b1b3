import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { StatusLine, type StatusLineProps } from '@/components/StatusLine';
import { SPACING, type Tone } from '@/constants/theme';
import { getDeviceStatus, getObservedDeviceStatus } from '@/domain/devices/deviceStatus';
import { getSignalQuality } from '@/domain/devices/signalQuality';
import type { Device, DeviceStatus } from '@/domain/devices/types';
import type { EpochMs } from '@/domain/time';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/i18n/durationFormat';
import { appendUnit, formatNumber } from '@/i18n/numberFormat';

/** In a narrower window, or with larger text, a trailing chip leaves the text too little width. */
const MIN_TRAILING_CHIP_WINDOW_WIDTH = 340;

const STATUS_TONES: Record<DeviceStatus | 'unknown', Tone> = {
  unknown: 'neutral',
  pending: 'neutral',
  online: 'success',
  offline: 'error',
};

function describeSignal(t: TFunction, rssi: number): string {
  const qualityText = t(`devices.signal.${getSignalQuality(rssi)}`);
  return `${qualityText}\u00A0(${appendUnit(formatNumber(rssi), 'dBm')})`;
}

function listDetailLines(t: TFunction, device: Device, now: EpochMs): StatusLineProps[] {
  const { ssid, rssi, lastSeenAt, clockWarning } = device;
  const lines: StatusLineProps[] = [];

  const networkParts = [ssid, rssi === null ? null : describeSignal(t, rssi)].filter(Boolean);
  if (networkParts.length > 0) {
    const isWeak = rssi !== null && getSignalQuality(rssi) === 'weak';
    lines.push({
      icon: 'wifi',
      color: isWeak ? 'warning' : 'textSecondary',
      text: networkParts.join(' · '),
    });
  }

  if (lastSeenAt === null) {
    lines.push({ icon: 'hourglass-outline', text: t('devices.noReading') });
  } else if (getDeviceStatus(device, now) === 'offline') {
    const age = formatAge(t, now - lastSeenAt);
    lines.push({ icon: 'cloud-offline', text: t('devices.lastSeen', { age }) });
  }
  if (clockWarning !== null) {
    lines.push({ icon: 'time', color: 'warning', text: t(`devices.clockWarning.${clockWarning}`) });
  }
  return lines;
}

interface DeviceRowProps {
  device: Device;
  onPress?: () => void;
}

export function DeviceRow({ device, onPress }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const now = useNow();
  const status = getObservedDeviceStatus(device, now, useIsOnline());
  const statusText = t(`devices.status.${status}`);
  const statusChip = <StatusChip label={statusText} tone={STATUS_TONES[status]} />;
  const hasTrailingChip = width / fontScale >= MIN_TRAILING_CHIP_WINDOW_WIDTH;
  const detailLines = listDetailLines(t, device, now);
  return (
    <ListRow
      title={device.name}
      subtitle={
        <>
          {detailLines.map((line) => (
            <StatusLine key={line.icon} {...line} compact />
          ))}
          {!hasTrailingChip && <View style={styles.chipRow}>{statusChip}</View>}
        </>
      }
      aria-label={[device.name, statusText, ...detailLines.map(({ text }) => text)].join(', ')}
      leading={
        <IconBadge icon="hardware-chip" tone={status === 'online' ? 'primary' : 'neutral'} />
      }
      trailing={
        <View style={styles.trailing}>
          {hasTrailingChip && statusChip}
          {onPress && <Icon name="chevron-forward" color="textSecondary" />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row', marginTop: SPACING.xs },
  // The negative margin keeps a usual network name and its signal on one line at 390 dp.
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: -SPACING.sm },
});
