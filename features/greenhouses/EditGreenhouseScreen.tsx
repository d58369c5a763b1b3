import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useCallable } from '@/hooks/useCallable';
import { useGreenhouse } from '@/hooks/useGreenhouseData';
import { useRemoval } from '@/hooks/useRemoval';

import { DeleteGreenhouseButton } from './DeleteGreenhouseButton';
import { GreenhouseForm } from './GreenhouseForm';

function EditGreenhouseForm({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const { t } = useTranslation();
  const updateGreenhouse = useCallable('updateGreenhouse');
  const { id: greenhouseId, name, type, timezone } = greenhouse;

  return (
    <GreenhouseForm
      initialSettings={{ name, type, timezone }}
      saveSettings={(settings) => updateGreenhouse.call({ greenhouseId, ...settings })}
      successMessage={t('common.saved')}
    />
  );
}

export function EditGreenhouseScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { greenhouseId } = useLocalSearchParams<{ greenhouseId: string }>();
  const isListed = getQueryData(useGreenhouse(greenhouseId)) !== null;
  const removal = useRemoval(
    'deleteGreenhouse',
    { greenhouseId },
    { isListed, successMessage: t('greenhouses.deletion.done'), returnPath: '/' },
  );

  if (removal.isComplete) return null;
  return (
    <GreenhouseGuard permission="manageGreenhouses" title={t('greenhouses.edit')}>
      {(greenhouse) => (
        <PushedScreen title={t('greenhouses.edit')} subtitle={greenhouse.name} action={null}>
          <ScreenScrollView width="form">
            <EditGreenhouseForm greenhouse={greenhouse} />
            <DeleteGreenhouseButton greenhouse={greenhouse} removal={removal} />
          </ScreenScrollView>
        </PushedScreen>
      )}
    </GreenhouseGuard>
  );
}
