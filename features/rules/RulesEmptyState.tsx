import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonStack } from '@/components/ButtonStack';
import { EmptyState } from '@/components/EmptyState';
import { getGreenhousePath } from '@/constants/paths';
import type { Rule } from '@/domain/control/rules/types';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useSession';

interface RulesEmptyStateProps {
  controls: GreenhouseControls;
  onAdd: (kind: Rule['kind']) => void;
}

export function RulesEmptyState({ controls, onAdd }: RulesEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canAddEquipment = usePermission('manageEquipment');

  if (controls.equipmentList.length === 0) {
    const addEquipmentAction = {
      label: t('equipment.add'),
      disabled: !isOnline,
      onPress: () => router.navigate(getGreenhousePath(controls.greenhouse.id, 'equipment/new')),
    };
    return (
      <EmptyState
        icon="power-outline"
        title={t('rules.noEquipment.title')}
        message={t(canAddEquipment ? 'rules.noEquipment.owner' : 'rules.noEquipment.member')}
        action={canAddEquipment ? addEquipmentAction : undefined}
      />
    );
  }
  return (
    <EmptyState
      icon="flash-outline"
      title={t('rules.empty.title')}
      message={t('rules.empty.message')}
    >
      <ButtonStack
        actions={[
          { label: t('rules.sensor.add'), disabled: !isOnline, onPress: () => onAdd('sensor') },
          { label: t('rules.schedule.add'), disabled: !isOnline, onPress: () => onAdd('schedule') },
        ]}
      />
    </EmptyState>
  );
}
