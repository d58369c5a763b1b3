import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentCard } from '@/components/AccentCard';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EquipmentIcon } from '@/components/EquipmentIcon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Text } from '@/components/Text';
import { getGreenhousePath } from '@/constants/paths';
import { SPACING } from '@/constants/theme';
import type { Equipment } from '@/domain/control/equipment/types';
import { getRuleStatus } from '@/domain/control/rules/ruleStatus';
import type { Rule } from '@/domain/control/rules/types';
import {
  createControlSnapshot,
  type GreenhouseControls,
} from '@/features/equipment/greenhouseControls';
import { useEquipmentMode } from '@/features/equipment/useEquipmentMode';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';

import { DeleteRuleDialog } from './DeleteRuleDialog';
import { getStatusAppearance, RuleStatusLine } from './RuleStatusLine';
import { RuleToggle } from './RuleToggle';
import { ScheduleBar } from './ScheduleBar';
import { useRuleText } from './useRuleText';

interface RuleCardProps {
  rule: Rule;
  equipment: Equipment;
  controls: GreenhouseControls;
}

export function RuleCard({ rule, equipment, controls }: RuleCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { id: greenhouseId, type, timezone } = controls.greenhouse;
  const snapshot = createControlSnapshot(controls, now);
  const { mode, changeMode, pumpWarningDialog } = useEquipmentMode(equipment, snapshot);
  const { headline, detail } = useRuleText(type).summariseRule(rule);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const status = getRuleStatus(rule, { ...equipment, mode }, snapshot);
  const { tone } = getStatusAppearance(status);
  const isPaused = status.kind === 'disabled' || status.kind === 'manualMode';
  const name = `${equipment.name}: ${headline}`;
  const openDeleteDialog = (): void => setIsDeleteDialogOpen(true);

  return (
    <>
      <SwipeableRow
        disabled={!isOnline}
        action={{
          label: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: openDeleteDialog,
        }}
      >
        <AccentCard tone={tone} padded={false}>
          <ListRow
            leading={<EquipmentIcon kind={equipment.kind} tone={tone} />}
            title={equipment.name}
            subtitle={
              <>
                <Text variant="bodySmall">{headline}</Text>
                <Text variant="caption" color="textSecondary">
                  {detail}
                </Text>
              </>
            }
            control={
              <RuleToggle label={name} rule={rule} equipment={equipment} snapshot={snapshot} />
            }
            onPress={() => router.navigate(getGreenhousePath(greenhouseId, `rules/${rule.id}`))}
          />
          {rule.kind === 'schedule' && (
            <View style={styles.bar}>
              <ScheduleBar schedule={rule} timezone={timezone} now={now} isPaused={isPaused} />
            </View>
          )}
          <Divider inset />
          <View style={styles.footer}>
            <RuleStatusLine status={status} timezone={timezone} now={now} style={styles.status} />
            {status.kind === 'manualMode' && (
              <Button
                variant="text"
                compact
                label={t('equipment.autoWarning.confirm')}
                disabled={!isOnline}
                onPress={() => changeMode('auto')}
                style={styles.modeButton}
              />
            )}
            <IconButton
              icon="trash-outline"
              size={20}
              color="textSecondary"
              label={t('rules.deleteNamed', { name })}
              disabled={!isOnline}
              onPress={openDeleteDialog}
            />
          </View>
        </AccentCard>
      </SwipeableRow>
      {pumpWarningDialog}
      {isDeleteDialogOpen && (
        <DeleteRuleDialog
          rule={rule}
          controls={controls}
          onDeleted={(message) => showToast({ message })}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  status: { flex: 1, paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
  modeButton: { maxWidth: '40%' },
});
