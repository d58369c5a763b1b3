import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { combineQueryStates } from '@/hooks/queries/queryState';
import { useDevices, useThresholds } from '@/hooks/useGreenhouseData';

import { ThresholdsForm } from './ThresholdsForm';
import { ThresholdsSkeleton } from './ThresholdsSkeleton';

function GreenhouseThresholds({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const { t } = useTranslation();
  const state = combineQueryStates({
    thresholds: useThresholds(greenhouse.id),
    // Until the devices load, every gauge would read "No sensor".
    devices: useDevices(greenhouse.id),
  });
  if (state.status === 'ready') {
    return <ThresholdsForm greenhouse={greenhouse} thresholds={state.data.thresholds} />;
  }
  return (
    <PushedScreen title={t('thresholds.title')} subtitle={greenhouse.name}>
      <ScreenScrollView width="form">
        <QueryFallback state={state} skeleton={<ThresholdsSkeleton />} />
      </ScreenScrollView>
    </PushedScreen>
  );
}

export function ThresholdsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GreenhouseGuard
      permission="editThresholds"
      title={t('thresholds.title')}
      skeleton={<ThresholdsSkeleton />}
    >
      {(greenhouse) => <GreenhouseThresholds greenhouse={greenhouse} />}
    </GreenhouseGuard>
  );
}
