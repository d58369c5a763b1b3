import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import type { FailureReason } from '@/firebase/backendError';
import { useRefreshQueries } from '@/hooks/useLiveQuery';

export function QueryErrorState({ reason }: { reason: FailureReason }): ReactElement {
  const { t } = useTranslation();
  const refreshQueries = useRefreshQueries();
  return <ErrorState message={t(`errors.${reason}`)} onRetry={refreshQueries} />;
}
