import { createFormHook } from '@tanstack/react-form';

import { boundFields } from './boundFields';
import { fieldContext, formContext } from './formContext';
import { SubmitButton } from './SubmitButton';

const {
  useAppForm: useBoundForm,
  withFieldGroup,
  withForm,
} = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: boundFields,
  formComponents: { SubmitButton },
});

/**
 * `canSubmitWhenInvalid` makes each attempt validate every field, so that all errors appear at
 * once. An invalid form still never reaches `onSubmit`.
 */
export const useAppForm: typeof useBoundForm = (options) =>
  useBoundForm({ canSubmitWhenInvalid: true, ...options });

export { withFieldGroup, withForm };
