import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartScreenSkeleton } from '@/components/charts/ChartScreenSkeleton';
import { EmptyState } from '@/components/EmptyState';
import { QueryErrorState } from '@/components/navigation/QueryErrorState';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { getGreenhousePath } from '@/constants/paths';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { MIN_COMPARED_GREENHOUSES } from '@/domain/history/comparison';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { usePermission } from '@/hooks/useSession';

import { CompareChartSkeleton } from './CompareChart';
import { Comparison } from './Comparison';

function TooFewGreenhouses({ onlyGreenhouse }: { onlyGreenhouse?: Greenhouse }): ReactElement {
  const { t } = useTranslation();
  const canAddGreenhouse = usePermission('manageGreenhouses');
  const addAction = {
    label: t('greenhouses.add'),
    onPress: () => router.navigate('/greenhouses/new'),
  };
  const historyAction = onlyGreenhouse && {
    label: t('compare.tooFew.openHistory'),
    onPress: () => router.navigate(getGreenhousePath(onlyGreenhouse.id, 'history')),
  };
  return (
    <EmptyState
      icon="git-compare-outline"
      title={t('compare.tooFew.title')}
      message={t(canAddGreenhouse ? 'compare.tooFew.ownerMessage' : 'compare.tooFew.memberMessage')}
      action={canAddGreenhouse ? addAction : historyAction}
    />
  );
}

function CompareContent(): ReactElement {
  const state = useGreenhouses();
  if (state.status === 'error') return <QueryErrorState reason={state.reason} />;
  if (state.status === 'loading') {
    return (
      <ChartScreenSkeleton>
        <CompareChartSkeleton seriesCount={MIN_COMPARED_GREENHOUSES} />
      </ChartScreenSkeleton>
    );
  }
  if (state.data.length < MIN_COMPARED_GREENHOUSES) {
    return <TooFewGreenhouses onlyGreenhouse={state.data[0]} />;
  }
  return <Comparison allGreenhouses={state.data} />;
}

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TopLevelScreen title={t('navigation.compare')}>
      <ScreenScrollView refreshable>
        <CompareContent />
      </ScreenScrollView>
    </TopLevelScreen>
  );
}
