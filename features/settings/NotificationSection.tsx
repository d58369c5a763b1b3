import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Toggle } from '@/components/Toggle';
import { getFailureReason } from '@/firebase/backendError';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useServices } from '@/hooks/useServices';
import { useMemberSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

import { PushAvailabilityNotice } from './PushAvailabilityNotice';
import { PushTestRow } from './PushTestRow';

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { user } = useMemberSession();
  const { permission, requestPermission } = usePushRegistration();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const isEnabled = user.notificationsEnabled;
  // The server would report a test as sent although this phone discards it.
  const isPermissionMissing = permission === 'denied' || permission === 'undetermined';

  async function saveNotificationsEnabled(notificationsEnabled: boolean): Promise<void> {
    try {
      await backend.updateUserPreferences(user.id, { notificationsEnabled });
      if (notificationsEnabled && permission === 'undetermined') await requestPermission();
    } catch (error) {
      showToast({ kind: 'error', message: t(`errors.${getFailureReason(error)}`) });
    }
  }

  return (
    <>
      <SectionHeader title={t('settings.notifications.title')} />
      <PushAvailabilityNotice />
      <Card padded={false}>
        <ListRow
          leading={
            <IconBadge
              icon={isEnabled ? 'notifications' : 'notifications-off'}
              tone={isEnabled ? 'success' : 'neutral'}
            />
          }
          title={t('settings.notifications.toggle')}
          subtitle={t(`settings.notifications.${isEnabled ? 'enabled' : 'disabled'}`)}
          control={
            <Toggle
              label={t('settings.notifications.toggle')}
              value={isEnabled}
              disabled={!isOnline}
              onChange={saveNotificationsEnabled}
            />
          }
        />
        <Divider inset />
        <PushTestRow disabled={!isOnline || !isEnabled || isPermissionMissing} />
      </Card>
    </>
  );
}
