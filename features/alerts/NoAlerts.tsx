import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

import { MissingLimitsNotice } from './MissingLimitsNotice';
import { useGreenhousesWithoutLimitAlerts } from './useGreenhousesWithoutLimitAlerts';

interface NoAlertsProps {
  showsResolved: boolean;
  /** Given when the filters may be hiding alerts. */
  onClearFilters?: () => void;
}

/** A greenhouse without limits has no alerts either, so it is named instead of looking healthy. */
function NoUnresolvedAlerts(): ReactElement {
  const { t } = useTranslation();
  const greenhousesWithoutLimits = useGreenhousesWithoutLimitAlerts();
  return (
    <EmptyState title={t('alerts.empty.active.title')} message={t('alerts.empty.active.message')}>
      <MissingLimitsNotice greenhouses={greenhousesWithoutLimits} />
    </EmptyState>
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
