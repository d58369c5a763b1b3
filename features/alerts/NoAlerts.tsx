import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MissingLimitsNotice } from './MissingLimitsNotice';
import { useGreenhousesWithoutLimitAlerts } from './useGreenhousesWithoutLimitAlerts';

interface NoAlertsProps {
  showsResolved: boolean;
  /** Given when the filters may be hiding alerts. */
  onClearFilters?: () => void;
}

/** The list is also empty when it is stale or no limits are set, so both cases are stated. */
function NoUnresolvedAlerts(): ReactElement {
  const { t } = useTranslation();
  const greenhousesWithoutLimits = useGreenhousesWithoutLimitAlerts();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('alerts.empty.offline.title')}
        message={t('alerts.empty.offline.message')}
      />
    );
  }
  if (greenhousesWithoutLimits.length > 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        tone="neutral"
        title={t('alerts.empty.active.title')}
        message={t('alerts.empty.active.missingLimitsMessage')}
      >
        <MissingLimitsNotice greenhouses={greenhousesWithoutLimits} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title={t('alerts.empty.active.title')} message={t('alerts.empty.active.message')} />
  );
}

export function NoAlerts({ showsResolved, onClearFilters }: NoAlertsProps): ReactElement {
  const { t } = useTranslation();
  if (onClearFilters) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="primary"
        title={t('alerts.empty.filtered.title')}
        message={t('alerts.empty.filtered.message')}
        action={{ label: t('alerts.filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (!showsResolved) return <NoUnresolvedAlerts />;
  return (
    <EmptyState
      icon="checkmark-done"
      title={t('alerts.empty.resolved.title')}
      message={t('alerts.empty.resolved.message')}
    />
  );
}
