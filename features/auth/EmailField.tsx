import { useTranslation } from 'react-i18next';

import type { TextFieldProps } from '@/components/form/TextField';
import { withFieldGroup } from '@/components/form/useAppForm';
import { validateEmail } from '@/domain/teams/emails';

/** `withFieldGroup` infers the type of the component's props from this value. */
const DEFAULT_PROPS: {
  inputRef?: TextFieldProps['ref'];
  /** If omitted, the return key submits the form. */
  nextInputRef?: TextFieldProps['nextInputRef'];
} = {};

export const EmailField = withFieldGroup({
  defaultValues: { email: '' },
  props: DEFAULT_PROPS,
  render: function EmailField({ group, inputRef, nextInputRef }) {
    const { t } = useTranslation();
    return (
      <group.AppField name="email" validators={{ onChange: ({ value }) => validateEmail(value) }}>
        {(field) => (
          <field.TextField
            ref={inputRef}
            label={t('auth.email')}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            // iOS offers saved passwords only beside a user name field.
            textContentType="username"
            nextInputRef={nextInputRef}
            submitOnReturn={nextInputRef === undefined}
          />
        )}
      </group.AppField>
    );
  },
});
