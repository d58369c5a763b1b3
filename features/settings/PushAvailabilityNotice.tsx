import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/Notice';
import { PushPermissionNotice } from '@/components/PushPermissionNotice';
import { usePushRegistration } from '@/hooks/usePushRegistration';

/** Explains why this phone or browser receives no push. Renders nothing when it does. */
export function PushAvailabilityNotice(): ReactElement {
  const { t } = useTranslation();
  const { permission } = usePushRegistration();

  switch (permission) {
    case 'denied':
      return (
        <Notice
          kind="warning"
          icon="notifications-off"
          title={t('settings.notifications.denied.title')}
          message={t('settings.notifications.denied.message')}
          action={{
            label: t('settings.notifications.denied.action'),
            onPress: () => Linking.openSettings(),
          }}
        />
      );
    case 'unsupported':
      return (
        <Notice
          icon="phone-portrait-outline"
          title={t('settings.notifications.unsupported.title')}
          message={t('settings.notifications.unsupported.message')}
        />
      );
    default:
      return <PushPermissionNotice />;
  }
}
