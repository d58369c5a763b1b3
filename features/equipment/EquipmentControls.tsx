import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatusLine } from '@/components/StatusLine';
import { getGreenhousePath } from '@/constants/paths';
import { SPACING } from '@/constants/theme';
import type { Equipment, EquipmentMode } from '@/domain/control/equipment/types';
import type { ControlSnapshot } from '@/domain/control/evaluation/controlSnapshot';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useSession';

import { useEquipmentMode } from './useEquipmentMode';

const MODES: EquipmentMode[] = ['auto', 'manual'];

interface EquipmentControlsProps {
  equipment: Equipment;
  snapshot: ControlSnapshot;
  onOpenTimedRun: () => void;
}

/** The mode control, with the buttons for a timed run and for editing. */
export function EquipmentControls({
  equipment,
  snapshot,
  onOpenTimedRun,
}: EquipmentControlsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canManage = usePermission('manageEquipment');
  const { mode, changeMode, pumpWarningDialog } = useEquipmentMode(equipment, snapshot);
  const { id, name, greenhouseId } = equipment;
  const hasEnabledRule = snapshot.rules.some((rule) => rule.equipmentId === id && rule.enabled);

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label={t('equipment.modeLabel', { name })}
          options={MODES.map((value) => ({ value, label: t(`equipment.modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
          disabled={!isOnline}
          style={styles.modeControl}
        />
        <IconButton
          icon="stopwatch-outline"
          color="primary"
          label={t('equipment.timedRun.open', { name })}
          disabled={!isOnline}
          onPress={onOpenTimedRun}
        />
        {canManage && (
          <IconButton
            icon="create-outline"
            color="textSecondary"
            label={t('equipment.editNamed', { name })}
            disabled={!isOnline}
            onPress={() => router.navigate(getGreenhousePath(greenhouseId, `equipment/${id}`))}
          />
        )}
        {pumpWarningDialog}
      </View>
      {mode === 'manual' && hasEnabledRule && (
        <StatusLine icon="pause-circle-outline" color="warning" text={t('equipment.rulesPaused')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.xs,
    marginRight: -SPACING.sm,
  },
  modeControl: { flex: 1, marginRight: SPACING.xs },
});
