import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { isPossiblyRunning } from '@/domain/control/commands/commands';
import type { Equipment } from '@/domain/control/equipment/types';
import { SECOND_MS } from '@/domain/time';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useIsOnline } from '@/hooks/useIsOnline';

import { joinEquipmentNames } from './greenhouseControls';
import { SWITCH_OFF, useSwitchCall } from './useSwitchCall';

/** Two of a controller's normal poll intervals. */
export const STOP_TIMEOUT_MS = 20 * SECOND_MS;

interface RemovalDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmDisabled?: boolean;
  /** The live documents of all equipment that `onRemove` deletes. */
  equipmentList: readonly Equipment[];
  onRemove: () => Promise<unknown>;
  onDismiss: () => void;
  error?: string;
  children?: ReactNode;
}

function OpenRemovalDialog({
  message,
  confirmLabel,
  confirmDisabled = false,
  equipmentList,
  onRemove,
  onDismiss,
  children,
  ...dialogProps
}: RemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sendSwitch = useSwitchCall({ showsErrorToast: false });
  const { handlePress: startRemoval, isPending: isRemoving } = useGuardedPress(onRemove);
  const [stopStatus, setStopStatus] = useState<'idle' | 'requested' | 'unconfirmed'>('idle');

  const runningEquipment = equipmentList.filter(isPossiblyRunning);
  const names = joinEquipmentNames(runningEquipment);
  const isRunning = runningEquipment.length > 0;
  const isStopping = stopStatus === 'requested' && isRunning;
  const hasStopped = stopStatus === 'requested' && !isRunning;
  const isUnconfirmed = stopStatus === 'unconfirmed' && isRunning;

  const handleStopped = useEffectEvent(startRemoval);
  useEffect(() => {
    if (hasStopped) void handleStopped();
  }, [hasStopped]);

  useEffect(() => {
    if (!isStopping) return;
    const timer = setTimeout(() => setStopStatus('unconfirmed'), STOP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStopping]);

  async function stopEquipment(): Promise<void> {
    setStopStatus('requested');
    const results = await Promise.all(runningEquipment.map(({ id }) => sendSwitch(id, SWITCH_OFF)));
    if (results.some(({ status }) => status === 'failure')) setStopStatus('unconfirmed');
  }

  return (
    <Dialog
      {...dialogProps}
      onDismiss={() => !isRemoving && onDismiss()}
      actions={[
        { label: t('common.cancel'), variant: 'outline', disabled: isRemoving, onPress: onDismiss },
        {
          label: isUnconfirmed ? t('equipment.removal.removeAnyway') : confirmLabel,
          variant: 'destructive',
          disabled: confirmDisabled || !isOnline,
          loading: isStopping || isRemoving,
          onPress: () => void (isRunning && !isUnconfirmed ? stopEquipment() : startRemoval()),
        },
      ]}
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      {isUnconfirmed && (
        <Notice
          kind="error"
          title={t('equipment.removal.unconfirmedTitle', { names })}
          message={t('equipment.removal.unconfirmed')}
        />
      )}
      {isRunning && !isUnconfirmed && (
        <Notice
          kind="warning"
          title={t('equipment.removal.running', { names })}
          message={t(isStopping ? 'equipment.removal.stopping' : 'equipment.removal.willStop')}
        />
      )}
    </Dialog>
  );
}

/**
 * Confirms the removal of equipment, a device or a greenhouse. It commands running equipment off,
 * and calls `onRemove` once that is confirmed or the user chooses to remove anyway.
 */
export function RemovalDialog(props: RemovalDialogProps): ReactElement | null {
  // Unmounting cancels a removal that is still waiting for the confirmation.
  return props.visible ? <OpenRemovalDialog {...props} /> : null;
}
