import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { getGreenhousePath } from '@/constants/paths';
import type { Device } from '@/domain/devices/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useSession';

import { DeviceRow } from './DeviceRow';

interface DeviceStripProps {
  greenhouseId: string;
  devices: Device[];
}

export function DeviceStrip({ greenhouseId, devices }: DeviceStripProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canAdd = usePermission('manageDevices');
  const canOpen = usePermission('calibrateDevices');
  const addAction: ButtonProps = {
    label: t('common.add'),
    'aria-label': t('devices.add'),
    icon: 'add',
    disabled: !isOnline,
    onPress: () => router.navigate(getGreenhousePath(greenhouseId, 'devices/new')),
  };

  return (
    <>
      <SectionHeader title={t('devices.sectionTitle')} action={canAdd ? addAction : undefined} />
      <Card padded={false}>
        {devices.map((device, index) => (
          <Fragment key={device.id}>
            {index > 0 && <Divider inset />}
            <DeviceRow
              device={device}
              onPress={
                canOpen
                  ? () => router.navigate(getGreenhousePath(greenhouseId, `devices/${device.id}`))
                  : undefined
              }
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
