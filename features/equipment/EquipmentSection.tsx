import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EquipmentIcon } from '@/components/EquipmentIcon';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { getGreenhousePath } from '@/constants/paths';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { buildRuleQuery } from '@/firebase/rules';
import { combineQueryStates, getQueryData } from '@/hooks/queries/queryState';
import { useDevices, useEquipment } from '@/hooks/useGreenhouseData';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePermission } from '@/hooks/useSession';

import { EquipmentCard } from './EquipmentCard';
import { useFastPolling } from './useFastPolling';

export function EquipmentSection({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canSwitch = usePermission('switchEquipment');
  const canManage = usePermission('manageEquipment');
  const state = combineQueryStates({
    equipmentList: useEquipment(greenhouse.id),
    devices: useDevices(greenhouse.id),
  });
  const hasEquipment = state.status === 'ready' && state.data.equipmentList.length > 0;
  const isSwitchable = canSwitch && hasEquipment;
  // Switching never waits for the rules. Without them, auto mode warns about every running pump.
  const rules = getQueryData(useLiveQuery(isSwitchable ? [buildRuleQuery(greenhouse)] : [])) ?? [];
  useFastPolling(greenhouse.id, isSwitchable);

  const addAction = {
    label: t('common.add'),
    icon: 'add',
    'aria-label': t('equipment.add'),
    disabled: !isOnline,
    onPress: () => router.navigate(getGreenhousePath(greenhouse.id, 'equipment/new')),
  } as const;

  return (
    <>
      <SectionHeader title={t('equipment.title')} action={canManage ? addAction : undefined} />
      <QueryFallback state={state} skeleton={<SkeletonList rowCount={2} />} />
      {state.status === 'ready' && !hasEquipment && (
        <Card padded={false}>
          <ListRow
            leading={<EquipmentIcon kind="fan" />}
            title={t('equipment.empty.title')}
            subtitle={t(canManage ? 'equipment.empty.owner' : 'equipment.empty.member')}
          />
        </Card>
      )}
      {hasEquipment &&
        state.data.equipmentList.map((equipment) => (
          <EquipmentCard
            key={equipment.id}
            equipment={equipment}
            controls={{ ...state.data, greenhouse, rules }}
          />
        ))}
    </>
  );
}
