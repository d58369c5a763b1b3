import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getGreenhousePath } from '@/constants/paths';
import { getQueryData } from '@/hooks/queries/queryState';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { useMembership } from '@/hooks/useSession';
import { formatAlertText } from '@/i18n/alertText';

import { getAlertIcon } from './alertAppearance';
import { AlertBanner } from './AlertBanner';
import { useNewAlerts } from './useNewAlerts';

function NewAlertsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const pathname = usePathname();
  const greenhouses = getQueryData(useGreenhouses()) ?? [];
  const { newAlerts, markAsSeen } = useNewAlerts();
  const [latestAlert] = newAlerts;
  const greenhouse = greenhouses.find(({ id }) => id === latestAlert?.greenhouseId);
  if (latestAlert === undefined || greenhouse === undefined) return null;

  const isSingleAlert = newAlerts.length === 1;
  const greenhousePath = getGreenhousePath(greenhouse.id);

  function openAlerts(): void {
    markAsSeen();
    router.navigate(isSingleAlert && pathname !== greenhousePath ? greenhousePath : '/alerts');
  }

  const alertText = formatAlertText(t, latestAlert, greenhouse);
  const summaryText = {
    title: t('alerts.announcement.multiple', { count: newAlerts.length }),
    body: `${greenhouse.name} · ${alertText.title}`,
  };
  return (
    <AlertBanner
      {...(isSingleAlert ? alertText : summaryText)}
      icon={isSingleAlert ? getAlertIcon(latestAlert) : 'notifications'}
      onPress={openAlerts}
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
