import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPrompt } from '@/hooks/usePushPrompt';

import { Notice } from './Notice';

export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { shouldPrompt, requestPermission } = usePushPrompt();
  if (!shouldPrompt) return null;

  return (
    <Notice
      icon="notifications"
      title={t('alerts.pushPermission.title')}
      message={t('alerts.pushPermission.message')}
      action={{ label: t('alerts.pushPermission.action'), onPress: requestPermission }}
    />
  );
}
