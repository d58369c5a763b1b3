import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';

import { AttemptNotice } from './AttemptNotice';
import type { AttemptState } from './useAuthAttempt';

/** The form's submit button, under the reason of the last failure. */
export function AttemptButton({
  label,
  state,
}: {
  label: string;
  state: AttemptState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AttemptNotice state={state} />
      <SubmitButton
        label={state.status === 'timedOut' ? t('common.retry') : label}
        loading={state.status === 'pending' || state.status === 'succeeded'}
      />
    </>
  );
}
