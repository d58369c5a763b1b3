import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { getGreenhousePath } from '@/constants/paths';

import { ControlsGuard } from './ControlsGuard';
import { EquipmentForm } from './EquipmentForm';
import { findEquipment, type GreenhouseControls } from './greenhouseControls';

export function EditEquipmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();

  function renderContent(controls: GreenhouseControls): ReactElement {
    const equipment = findEquipment(controls, equipmentId);
    return equipment ? (
      <EquipmentForm
        key={equipmentId}
        controls={controls}
        equipment={equipment}
        initialSettings={equipment}
      />
    ) : (
      <UnavailableScreen
        screenTitle={t('equipment.edit')}
        icon="power-outline"
        title={t('equipment.missing.title')}
        message={t('equipment.missing.message')}
        destination={{
          label: t('navigation.goToGreenhouse'),
          path: getGreenhousePath(controls.greenhouse.id),
        }}
      />
    );
  }

  return (
    <ControlsGuard permission="manageEquipment" title={t('equipment.edit')} layout="form">
      {renderContent}
    </ControlsGuard>
  );
}
