import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import type { AttemptState } from './useAuthAttempt';

export function AttemptNotice({ state }: { state: AttemptState }): ReactElement | null {
  const { t } = useTranslation();
  switch (state.status) {
    case 'failed':
      return <Notice kind="error" message={t(`errors.${state.reason}`)} />;
    case 'timedOut':
      return <Notice kind="error" message={t('auth.timedOut')} />;
    default:
      return null;
  }
}
