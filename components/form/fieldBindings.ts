import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { translateFieldError, type FieldError } from './fieldError';
import { useFieldContext } from './formContext';
import type { TextFieldProps } from './TextField';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/**
 * Withholds a validation error until the user has edited and left the field, or has tried to
 * submit. `externalError`, such as a server's refusal, is shown when there is no other.
 */
function useFieldBinding<Value>(externalError?: string): FieldBinding<Value> {
  const { t } = useTranslation();
  const field = useFieldContext<Value>();
  const { value, meta } = useSelector(field.store, (state) => state);
  const wasSubmitted = useSelector(field.form.store, (state) => state.submissionAttempts > 0);
  const isErrorVisible = wasSubmitted || (meta.isBlurred && meta.isDirty);
  const error: FieldError | undefined = isErrorVisible ? meta.errors[0] : undefined;
  return {
    value,
    onChange: field.handleChange,
    error: error ? translateFieldError(t, error) : externalError,
  };
}

/** For controls without a blur event: a choice counts as leaving the field. */
export function useChoiceBinding<Value>(externalError?: string): FieldBinding<Value> {
  const field = useFieldContext<Value>();
  return {
    ...useFieldBinding<Value>(externalError),
    onChange: (value) => {
      field.handleChange(value);
      field.handleBlur();
    },
  };
}

export function useTextBinding(
  submitOnReturn: boolean,
  externalError?: string,
): Partial<TextFieldProps> {
  const { form, handleBlur } = useFieldContext<string>();
  const { value, onChange, error } = useFieldBinding<string>(externalError);

  function submitForm(): void {
    if (!form.state.isSubmitting) void form.handleSubmit();
  }

  return {
    value,
    error,
    onChangeText: onChange,
    onBlur: handleBlur,
    ...(submitOnReturn && { returnKeyType: 'go', onSubmitEditing: submitForm }),
  };
}
