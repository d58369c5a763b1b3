import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshQueries } from '@/hooks/useLiveQuery';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { Button } from './Button';
import { Notice } from './Notice';

interface NextPageFooterProps {
  label: string;
  status: PagedQuery<unknown>['nextPageStatus'];
  onLoad: () => void;
}

/** Keeps its height while loading, because a change of height makes a list report its end again. */
export function NextPageFooter({
  label,
  status,
  onLoad,
}: NextPageFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const refreshQueries = useRefreshQueries();
  if (status === 'none') return null;
  if (status === 'error') {
    return (
      <Notice
        kind="error"
        message={t('common.loadFailed')}
        action={{ label: t('common.retry'), onPress: refreshQueries }}
      />
    );
  }
  return <Button variant="text" label={label} loading={status === 'loading'} onPress={onLoad} />;
}
