import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useCallable } from '@/hooks/useCallable';
import { useGoBack } from '@/hooks/useGoBack';
import { useGreenhouse } from '@/hooks/useGreenhouseData';
import { useToast } from '@/hooks/useToast';

import { DeleteGreenhouseButton } from './DeleteGreenhouseButton';
import { GreenhouseForm } from './GreenhouseForm';
import { useRemoval } from './useRemoval';

function EditGreenhouseForm({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const goBack = useGoBack();
  const updateGreenhouse = useCallable('updateGreenhouse');
  const { id: greenhouseId, name, type, timezone } = greenhouse;

  function handleSaved(): void {
    showToast({ kind: 'success', message: t('common.saved') });
    goBack();
  }

  return (
    <GreenhouseForm
      initialSettings={{ name, type, timezone }}
      saveSettings={(settings) => updateGreenhouse.call({ greenhouseId, ...settings })}
      onSaved={handleSaved}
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
