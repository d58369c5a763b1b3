import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData } from '@/hooks/queries/queryState';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { useMembership } from '@/hooks/useSession';
import { formatAlertText } from '@/i18n/alertText';

import { getAlertIcon } from './alertAppearance';
import { AlertBanner } from './AlertBanner';
import { useNewAlerts } from './useNewAlerts';

function NewAlertsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const greenhouses = getQueryData(useGreenhouses()) ?? [];
  const { newAlerts, markAsSeen } = useNewAlerts();
  const [latestAlert] = newAlerts;
  const greenhouse = greenhouses.find(({ id }) => id === latestAlert?.greenhouseId);
  if (latestAlert === undefined || greenhouse === undefined) return null;

  function openPath(path: string): void {
    markAsSeen();
    router.navigate(path);
  }

  const { title, body } = formatAlertText(t, latestAlert, greenhouse);
  return newAlerts.length === 1 ? (
    <AlertBanner
      icon={getAlertIcon(latestAlert)}
      title={title}
      body={body}
      onPress={() => openPath(`/greenhouses/${greenhouse.id}`)}
      onDismiss={markAsSeen}
    />
  ) : (
    <AlertBanner
      icon="notifications"
      title={t('alerts.announcement.multiple', { count: newAlerts.length })}
      body={`${greenhouse.name} · ${title}`}
      onPress={() => openPath('/alerts')}
      onDismiss={markAsSeen}
    />
  );
}

/**
 * Unlike a toast, the banner has no timeout and no other message replaces it: the website has no
 * push, and nobody may be looking when an alert opens. Switching organisation counts as a launch.
 */
export function AlertAnnouncer(): ReactElement {
  return <NewAlertsBanner key={useMembership().orgId} />;
}
