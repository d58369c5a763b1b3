import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { useFormContext } from './formContext';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** For long forms, where an invalid field may be scrolled out of view. */
  showInvalidNotice?: boolean;
}

/** Stays enabled while the form is invalid, because a press is what reveals the errors. */
export function SubmitButton({
  showInvalidNotice = false,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const isRejected = useSelector(
    form.store,
    (state) => state.submissionAttempts > 0 && !state.isFieldsValid,
  );
  return (
    <>
      {showInvalidNotice && isRejected && <Notice kind="error" message={t('errors.formInvalid')} />}
      <Button loading={isSubmitting} {...buttonProps} onPress={() => form.handleSubmit()} />
    </>
  );
}
