import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { getGreenhousePath } from '@/constants/paths';
import { SPACING } from '@/constants/theme';
import { getGreenhouseFreshness } from '@/domain/greenhouses/freshness';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { DeviceStrip } from '@/features/devices/DeviceStrip';
import { EquipmentSection } from '@/features/equipment/EquipmentSection';
import { combineQueryStates, getQueryData } from '@/hooks/queries/queryState';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useDevices, useThresholds } from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/useSession';

import { GreenhouseActions } from './GreenhouseActions';
import { GreenhouseReadings, type GreenhouseReadingsProps } from './GreenhouseReadings';
import { GreenhouseSkeleton } from './GreenhouseSkeleton';

function GreenhouseSubtitle({ greenhouse }: { greenhouse: Greenhouse }): string {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const freshness = getGreenhouseFreshness(getQueryData(useDevices(greenhouse.id)) ?? [], useNow());
  const type = t(`common.greenhouseTypes.${greenhouse.type}`);
  if (!('ageMs' in freshness)) return type;
  return t('greenhouses.updated', { type, age: formatAge(freshness.ageMs) });
}

function EditGreenhouseRow({ greenhouseId }: { greenhouseId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padded={false}>
      <ListRow
        title={t('greenhouses.edit')}
        subtitle={t('greenhouses.editDetail')}
        aria-label={t('greenhouses.edit')}
        leading={<IconBadge icon="create-outline" tone="neutral" />}
        onPress={() => router.navigate(getGreenhousePath(greenhouseId, 'edit'))}
      />
    </Card>
  );
}

function GreenhouseSections(props: GreenhouseReadingsProps): ReactElement {
  const { greenhouse, devices } = props;
  const canEdit = usePermission('manageGreenhouses');
  const isWide = useBreakpoint() !== 'phone';
  const hasDevices = devices.length > 0;
  return (
    <CardGrid columnCount={isWide && hasDevices ? 2 : 1}>
      <View style={styles.column}>
        <GreenhouseActions greenhouseId={greenhouse.id} />
        <GreenhouseReadings {...props} />
      </View>
      <View style={styles.column}>
        {hasDevices && <EquipmentSection greenhouse={greenhouse} />}
        {hasDevices && <DeviceStrip greenhouseId={greenhouse.id} devices={devices} />}
        {canEdit && <EditGreenhouseRow greenhouseId={greenhouse.id} />}
      </View>
    </CardGrid>
  );
}

function GreenhouseDetail({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const state = combineQueryStates({
    devices: useDevices(greenhouse.id),
    thresholds: useThresholds(greenhouse.id),
  });
  return (
    <PushedScreen title={greenhouse.name} subtitle={<GreenhouseSubtitle greenhouse={greenhouse} />}>
      <ScreenScrollView refreshable>
        <QueryFallback state={state} skeleton={<GreenhouseSkeleton />} />
        {state.status === 'ready' && <GreenhouseSections greenhouse={greenhouse} {...state.data} />}
      </ScreenScrollView>
    </PushedScreen>
  );
}

export function GreenhouseScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GreenhouseGuard title={t('greenhouses.title')} skeleton={<GreenhouseSkeleton />} width="page">
      {(greenhouse) => <GreenhouseDetail greenhouse={greenhouse} />}
    </GreenhouseGuard>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.md } });
