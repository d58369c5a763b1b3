import { useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/components/form/useAppForm';
import { Text } from '@/components/Text';
import { validateCurrentPassword } from '@/features/auth/passwords';
import { getFailureReason, type FailureReason } from '@/firebase/backendError';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

import { EndMembershipDialog } from './EndMembershipDialog';

/** Visible while mounted, so that closing discards the password. It needs no organisation. */
export function DeleteAccountDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const session = useSession();
  const showToast = useToast();
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);

  async function deleteAccount(password: string): Promise<void> {
    setFailureReason(null);
    try {
      await backend.auth.reauthenticate(password);
      await backend.callFunction('deleteAccount', {});
      // The push tokens were deleted with the User document, so none is unregistered here.
      await backend.auth.signOut();
      showToast({ message: t('settings.deleteAccount.done') });
    } catch (error) {
      setFailureReason(getFailureReason(error));
    }
  }

  const form = useAppForm({
    defaultValues: { password: '' },
    listeners: { onChange: () => setFailureReason(null) },
    onSubmit: ({ value }) => deleteAccount(value.password),
  });
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const isPasswordWrong = failureReason === 'wrongCredentials';

  return (
    <EndMembershipDialog
      organisations={session.status === 'member' ? session.organisations : []}
      title={t('settings.deleteAccount.title')}
      confirmLabel={t('common.delete')}
      error={failureReason === null || isPasswordWrong ? undefined : t(`errors.${failureReason}`)}
      isPending={isSubmitting}
      onConfirm={() => form.handleSubmit()}
      onDismiss={onDismiss}
    >
      <Text color="textSecondary">{t('settings.deleteAccount.message')}</Text>
      <form.AppField
        name="password"
        validators={{ onChange: ({ value }) => validateCurrentPassword(value) }}
      >
        {(field) => (
          <field.PasswordField
            label={t('settings.deleteAccount.password')}
            hint={session.account?.email}
            error={isPasswordWrong ? t('settings.deleteAccount.wrongPassword') : undefined}
            submitOnReturn
          />
        )}
      </form.AppField>
    </EndMembershipDialog>
  );
}
