import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Equipment } from '@/domain/control/equipment/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { EpochMs } from '@/domain/time';
import { useRuleText } from '@/features/rules/useRuleText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

import { isDeviceFailure, isSwitchPending, type SwitchProgress } from './switchProgress';

interface EquipmentStatusProps {
  equipment: Equipment;
  greenhouse: Greenhouse;
  progress: SwitchProgress;
  now: EpochMs;
  /** For a card that has no mode control. */
  showsMode: boolean;
  /** Null hides Retry. */
  onRetry: (() => void) | null;
}

/** The command's progress or failure, or else the state with its time and cause. */
export function EquipmentStatus({
  equipment,
  greenhouse,
  progress,
  now,
  showsMode,
  onRetry,
}: EquipmentStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { describeCause } = useRuleText(greenhouse.type);

  function describeState({ state, stateSince, stateCause }: Equipment): string {
    if (stateCause === null) return t(`equipment.states.${state}`);
    const time = formatRecentTime(stateSince, greenhouse.timezone, now);
    return `${t(`equipment.stateSince.${state}`, { time })} · ${describeCause(stateCause)}`;
  }

  function describeProgress(): string {
    switch (progress.status) {
      case 'idle':
        return describeState(equipment);
      case 'refused':
        return t(`errors.${progress.reason}`);
      case 'noResponse':
        return t('equipment.progress.noResponse');
      default:
        return t(`equipment.progress.${progress.status}.${progress.action}`);
    }
  }

  const text = describeProgress();
  const hasFailed = progress.status === 'refused' || isDeviceFailure(progress);
  const normalColor = isSwitchPending(progress) ? 'primary' : 'textSecondary';
  useAnnouncement(isDeviceFailure(progress) ? `${equipment.name}: ${text}` : undefined);

  return (
    <View style={styles.status}>
      <Text
        role={isDeviceFailure(progress) ? 'alert' : undefined}
        variant="caption"
        color={hasFailed ? 'error' : normalColor}
        style={styles.text}
      >
        {showsMode ? `${t(`equipment.modes.${equipment.mode}`)} · ${text}` : text}
      </Text>
      {hasFailed && onRetry !== null && (
        <Button
          variant="text"
          compact
          label={t('common.retry')}
          aria-label={t('equipment.retryNamed', { name: equipment.name })}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flexShrink: 1 },
  // The 48 dp target overlaps its neighbours, so that a failure does not change the card's height.
  retry: { marginVertical: -SPACING.lg, justifyContent: 'flex-start' },
});
