import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Device } from '@/domain/devices/types';
import { RemovalDialog } from '@/features/equipment/RemovalDialog';
import { getQueryData } from '@/hooks/queries/queryState';
import { useEquipment } from '@/hooks/useGreenhouseData';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Removal } from '@/hooks/useRemoval';
import { useTheme } from '@/hooks/useTheme';

import { RenameDeviceDialog } from './RenameDeviceDialog';
import { RotateSecretDialog } from './RotateSecretDialog';

interface ManageDeviceSectionProps {
  device: Device;
  removal: Removal;
  onPair: () => Promise<void>;
}

export function ManageDeviceSection({
  device,
  removal,
  onPair,
}: ManageDeviceSectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const pairing = useGuardedPress(onPair);
  const [openDialog, setOpenDialog] = useState<'rename' | 'secret' | 'removal' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const greenhouseEquipment = getQueryData(useEquipment(device.greenhouseId));
  const equipmentList = greenhouseEquipment?.filter(({ deviceId }) => deviceId === device.id) ?? [];
  const equipmentNames = equipmentList.map(({ name }) => name).join(', ');

  return (
    <>
      <SectionHeader title={t('devices.manage.title')} />
      <Card padded={false}>
        <ListRow
          title={t('devices.manage.rename')}
          leading={<IconBadge icon="create-outline" />}
          disabled={!isOnline}
          onPress={() => setOpenDialog('rename')}
        />
        <Divider inset />
        {device.status !== 'pending' && (
          <>
            <ListRow
              title={t('devices.manage.pairAgain')}
              subtitle={t('devices.manage.pairAgainDetail')}
              leading={
                <IconBadge
                  icon={pairing.isPending ? <ActivityIndicator color={colors.primary} /> : 'link'}
                />
              }
              disabled={!isOnline}
              onPress={pairing.handlePress}
            />
            <Divider inset />
          </>
        )}
        <ListRow
          title={t('devices.secret.action')}
          subtitle={t('devices.secret.detail')}
          leading={<IconBadge icon="key-outline" />}
          disabled={!isOnline}
          onPress={() => setOpenDialog('secret')}
        />
        <Divider inset />
        <ListRow
          title={t('devices.removal.action')}
          titleColor="error"
          leading={<IconBadge icon="trash-outline" tone="error" />}
          disabled={!isOnline || greenhouseEquipment === null}
          onPress={() => setOpenDialog('removal')}
        />
      </Card>
      {openDialog === 'rename' && <RenameDeviceDialog device={device} onDismiss={closeDialog} />}
      {openDialog === 'secret' && <RotateSecretDialog device={device} onDismiss={closeDialog} />}
      <RemovalDialog
        visible={openDialog === 'removal'}
        title={t('devices.removal.title', { name: device.name })}
        message={t('devices.removal.message')}
        confirmLabel={t('common.remove')}
        equipmentList={equipmentList}
        error={removal.errorMessage}
        onRemove={removal.sendRequest}
        onDismiss={closeDialog}
      >
        {equipmentList.length > 0 && (
          <Text variant="label">{t('devices.removal.equipment', { names: equipmentNames })}</Text>
        )}
      </RemovalDialog>
    </>
  );
}
