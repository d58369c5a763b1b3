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

const STATUS_BADGES = {
  enabled: { icon: 'notifications', tone: 'success' },
  notPermitted: { icon: 'notifications-off', tone: 'warning' },
  disabled: { icon: 'notifications-off', tone: 'neutral' },
} as const;

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { user } = useMemberSession();
  const { permission, requestPermission } = usePushRegistration();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const isPermissionMissing = permission === 'denied' || permission === 'undetermined';
  const statusWhenEnabled = isPermissionMissing ? 'notPermitted' : 'enabled';
  const status = user.notificationsEnabled ? statusWhenEnabled : 'disabled';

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
          leading={<IconBadge {...STATUS_BADGES[status]} />}
          title={t('settings.notifications.toggle')}
          subtitle={t(`settings.notifications.${status}`)}
          control={
            <Toggle
              label={t('settings.notifications.toggle')}
              value={user.notificationsEnabled}
              disabled={!isOnline}
              onChange={saveNotificationsEnabled}
            />
          }
        />
        <Divider inset />
        {/* The server reports a test as sent even if this phone has no permission to show it. */}
        <PushTestRow disabled={!isOnline || status !== 'enabled'} />
      </Card>
    </>
  );
}
