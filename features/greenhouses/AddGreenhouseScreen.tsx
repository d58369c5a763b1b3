import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/navigation/PermissionGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { getGreenhousePath } from '@/constants/paths';
import { useCallable } from '@/hooks/useCallable';
import { useMembership } from '@/hooks/useSession';
import { getPhoneTimezone } from '@/platform/phoneTimezone';

import { GreenhouseForm } from './GreenhouseForm';

export function AddGreenhouseScreen(): ReactElement {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const createGreenhouse = useCallable('createGreenhouse');

  /** The greenhouse goes under Add device in the stack, so that Back and later steps end there. */
  function openAddDevice({ greenhouseId }: { greenhouseId: string }): void {
    router.replace(getGreenhousePath(greenhouseId));
    router.push(getGreenhousePath(greenhouseId, 'devices/new'));
  }

  return (
    <PermissionGuard permission="manageGreenhouses" title={t('greenhouses.add')}>
      <PushedScreen title={t('greenhouses.add')} action={null}>
        <ScreenScrollView width="form">
          <GreenhouseForm
            initialSettings={{ name: '', type: 'soil', timezone: getPhoneTimezone() }}
            saveSettings={(settings) => createGreenhouse.call({ orgId, ...settings })}
            successMessage={t('greenhouses.added')}
            openNextScreen={openAddDevice}
          />
        </ScreenScrollView>
      </PushedScreen>
    </PermissionGuard>
  );
}
