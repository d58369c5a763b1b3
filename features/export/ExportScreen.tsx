import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EmptyState } from '@/components/EmptyState';
import { PermissionGuard } from '@/components/navigation/PermissionGuard';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { usePermission } from '@/hooks/useSession';

import { ExportForm } from './ExportForm';
import { ExportSkeleton } from './ExportSkeleton';

function NoGreenhouse(): ReactElement {
  const { t } = useTranslation();
  const canAddGreenhouse = usePermission('manageGreenhouses');
  const addAction = {
    label: t('greenhouses.add'),
    onPress: () => router.navigate('/greenhouses/new'),
  };
  return (
    <EmptyState
      icon="download-outline"
      title={t('export.noGreenhouse.title')}
      message={t(`export.noGreenhouse.${canAddGreenhouse ? 'ownerMessage' : 'memberMessage'}`)}
      action={canAddGreenhouse ? addAction : undefined}
    />
  );
}

function ExportBody(): ReactElement {
  const state = useGreenhouses();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScreenScrollView ref={scrollRef} width="form">
      <QueryFallback state={state} skeleton={<ExportSkeleton />} />
      {state.status === 'ready' && state.data.length === 0 && <NoGreenhouse />}
      {state.status === 'ready' && state.data[0] && (
        <ExportForm
          greenhouses={state.data}
          defaultGreenhouse={state.data[0]}
          onStatusLayout={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}
        />
      )}
    </ScreenScrollView>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionGuard permission="exportReadings" title={t('navigation.export')}>
      <TopLevelScreen title={t('navigation.export')} subtitle={t('export.subtitle')}>
        <ExportBody />
      </TopLevelScreen>
    </PermissionGuard>
  );
}
