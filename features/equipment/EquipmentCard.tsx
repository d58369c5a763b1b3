import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { EquipmentIcon } from '@/components/EquipmentIcon';
import { RowText } from '@/components/RowText';
import { Toggle } from '@/components/Toggle';
import { SPACING } from '@/constants/theme';
import type { Equipment } from '@/domain/control/equipment/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/useSession';

import { EquipmentControls } from './EquipmentControls';
import { EquipmentNotes } from './EquipmentNotes';
import { EquipmentStatus } from './EquipmentStatus';
import { createControlSnapshot, type GreenhouseControls } from './greenhouseControls';
import { RunCountdown } from './RunCountdown';
import { getRetryAction, isSwitchPending } from './switchProgress';
import { TimedRunDialog } from './TimedRunDialog';
import { TimedRunPresets } from './TimedRunPresets';
import { useEquipmentSwitch } from './useEquipmentSwitch';
import { SWITCH_OFF } from './useSwitchCall';

interface EquipmentCardProps {
  equipment: Equipment;
  controls: GreenhouseControls;
}

export function EquipmentCard({ equipment, controls }: EquipmentCardProps): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const hasSwitchPermission = usePermission('switchEquipment');
  const { progress, toggleState, switchEquipment } = useEquipmentSwitch(equipment, now);
  const [isTimedRunOpen, setIsTimedRunOpen] = useState(false);

  const { name, kind, state, stateSince, runEndsAt } = equipment;
  const snapshot = createControlSnapshot(controls, now);
  const canSwitch = hasSwitchPermission && isOnline;
  const isPending = isSwitchPending(progress);
  const retryAction = getRetryAction(equipment, progress);

  function startTimedRun(durationMin: number): void {
    void selectionAsync();
    setIsTimedRunOpen(false);
    switchEquipment({ action: 'on', durationMin });
  }

  function retrySwitch(): void {
    if (retryAction.kind === 'repeat') switchEquipment(retryAction.request);
    else setIsTimedRunOpen(true);
  }

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <EquipmentIcon
          kind={kind}
          isRunning={state === 'on'}
          tone={isPending ? 'primary' : undefined}
        />
        <RowText
          title={name}
          titleWeight="semibold"
          subtitle={
            <EquipmentStatus
              equipment={equipment}
              greenhouse={controls.greenhouse}
              progress={progress}
              now={now}
              showsMode={!hasSwitchPermission}
              onRetry={canSwitch && retryAction.kind !== 'none' ? retrySwitch : null}
            />
          }
        />
        <Toggle
          label={name}
          value={toggleState === 'on'}
          pending={isPending}
          disabled={!canSwitch}
          onChange={(isOn) => switchEquipment({ action: isOn ? 'on' : 'off', durationMin: null })}
        />
      </View>
      {state === 'on' && runEndsAt !== null && (
        <RunCountdown startTime={stateSince} endTime={runEndsAt} timezone={snapshot.timezone} />
      )}
      <EquipmentNotes
        equipment={equipment}
        snapshot={snapshot}
        progress={progress}
        onTurnOff={canSwitch && toggleState === 'off' ? () => switchEquipment(SWITCH_OFF) : null}
      />
      {hasSwitchPermission && kind === 'pump' && (
        <TimedRunPresets equipment={equipment} onStart={startTimedRun} />
      )}
      {hasSwitchPermission && (
        <EquipmentControls
          equipment={equipment}
          snapshot={snapshot}
          onOpenTimedRun={() => setIsTimedRunOpen(true)}
        />
      )}
      {isTimedRunOpen && (
        <TimedRunDialog
          equipment={equipment}
          onStart={startTimedRun}
          onDismiss={() => setIsTimedRunOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
