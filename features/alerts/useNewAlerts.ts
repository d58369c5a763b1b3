import { useUnstableGlobalHref } from 'expo-router';
import { useContext, useState } from 'react';

import type { Alert } from '@/domain/alerts/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useUnresolvedAlerts } from '@/hooks/useGreenhouseData';
import { ClockOffsetContext } from '@/hooks/useNow';

interface NewAlerts {
  /** Newest first. */
  newAlerts: Alert[];
  markAsSeen: () => void;
}

/** The alerts that opened after the caller mounted, are still open, and have not been seen. */
export function useNewAlerts(): NewAlerts {
  const alerts = getQueryData(useUnresolvedAlerts()) ?? [];
  const isUnfilteredListVisible = useUnstableGlobalHref() === '/alerts';
  const [seenAlertIds, setSeenAlertIds] = useState<ReadonlySet<string>>(new Set());
  // The first result cannot be the baseline: it may be the offline copy, which lacks the alerts
  // that opened while the app was closed.
  const [phoneMountTime] = useState(Date.now);
  const serverMountTime = phoneMountTime + useContext(ClockOffsetContext);

  const newAlerts = alerts.filter(
    ({ id, status, openedAt }) =>
      status === 'open' && openedAt > serverMountTime && !seenAlertIds.has(id),
  );

  function markAsSeen(): void {
    setSeenAlertIds(new Set(alerts.map(({ id }) => id)));
  }

  if (isUnfilteredListVisible && newAlerts.length > 0) markAsSeen();
  return { newAlerts, markAsSeen };
}
