import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { getGreenhousePath } from '@/constants/paths';

import { ControlsGuard } from './ControlsGuard';
import { EquipmentForm } from './EquipmentForm';
import { EMPTY_EQUIPMENT_SETTINGS, findFreeChannel } from './equipmentFormValues';
import type { GreenhouseControls } from './greenhouseControls';

export function AddEquipmentScreen(): ReactElement {
  const { t } = useTranslation();

  function renderContent(controls: GreenhouseControls): ReactElement {
    const { greenhouse, devices, equipmentList } = controls;
    const deviceId = equipmentList.at(-1)?.deviceId ?? devices[0]?.id;
    if (deviceId !== undefined) {
      const channel = findFreeChannel(equipmentList, deviceId);
      const settings = { ...EMPTY_EQUIPMENT_SETTINGS, deviceId, channel };
      return <EquipmentForm controls={controls} equipment={null} initialSettings={settings} />;
    }
    return (
      <PushedScreen title={t('equipment.add')} subtitle={greenhouse.name}>
        <ScreenScrollView width="form">
          <EmptyState
            icon="hardware-chip-outline"
            title={t('equipment.noDevice.title')}
            message={t('equipment.noDevice.message')}
            action={{
              label: t('devices.add'),
              onPress: () => router.replace(getGreenhousePath(greenhouse.id, 'devices/new')),
            }}
          />
        </ScreenScrollView>
      </PushedScreen>
    );
  }

  return (
    <ControlsGuard permission="manageEquipment" title={t('equipment.add')} layout="form">
      {renderContent}
    </ControlsGuard>
  );
}
