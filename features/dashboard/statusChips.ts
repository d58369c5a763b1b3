import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import type { GreenhouseStatus } from '@/domain/greenhouses/greenhouseStatus';

interface ChipStyle {
  tone: Tone;
  icon: IconName;
}

interface Chip extends ChipStyle {
  label: string;
  accessibleName: string;
}

const CHIP_STYLES: Record<GreenhouseStatus, ChipStyle> = {
  noDevices: { tone: 'neutral', icon: 'hardware-chip-outline' },
  noReadings: { tone: 'neutral', icon: 'hourglass-outline' },
  stale: { tone: 'neutral', icon: 'cloud-offline' },
  openAlert: { tone: 'error', icon: 'alert-circle' },
  outOfRange: { tone: 'error', icon: 'alert-circle' },
  sensorFault: { tone: 'warning', icon: 'alert-circle' },
  acknowledgedAlert: { tone: 'warning', icon: 'checkmark-done' },
  nearLimit: { tone: 'warning', icon: 'warning' },
  inRange: { tone: 'success', icon: 'checkmark-circle' },
  noLimits: { tone: 'primary', icon: 'pulse' },
};

/** A card without data shows its alert count in a second chip, which has room only for the number. */
export function listStatusChips(
  t: TFunction,
  status: GreenhouseStatus,
  openAlertCount: number,
): Chip[] {
  const alertText = t('dashboard.alertCount', { count: openAlertCount });
  const alertChip = { ...CHIP_STYLES.openAlert, label: alertText, accessibleName: alertText };
  if (status === 'openAlert') return [alertChip];

  const statusText = t(`dashboard.status.${status}`);
  const statusChip = { ...CHIP_STYLES[status], label: statusText, accessibleName: statusText };
  if (openAlertCount === 0) return [statusChip];
  return [statusChip, { ...alertChip, icon: 'notifications', label: String(openAlertCount) }];
}
