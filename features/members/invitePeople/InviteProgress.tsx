import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';

interface InviteProgressProps {
  completedCount: number;
  totalCount: number;
}

export function InviteProgress({ completedCount, totalCount }: InviteProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="mail-outline"
      tone="primary"
      title={t('members.results.sending')}
      message={t('members.results.progress', { completedCount, totalCount })}
    >
      <ProgressBar label={t('members.results.sending')} progress={completedCount / totalCount} />
    </EmptyState>
  );
}
