import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { useAppForm } from '@/components/form/useAppForm';
import { EntryCard } from '@/components/navigation/EntryCard';
import { RowText } from '@/components/RowText';
import { RADIUS, SPACING } from '@/constants/theme';
import { AttemptButton } from '@/features/auth/AttemptButton';
import { validateCurrentPassword } from '@/features/auth/passwords';
import { useAuthAttempt } from '@/features/auth/useAuthAttempt';
import type { Account } from '@/firebase/backend';
import { useAccountName } from '@/hooks/useAccountName';
import { useServices } from '@/hooks/useServices';
import { useSignOut } from '@/hooks/useSignOut';
import { useTheme } from '@/hooks/useTheme';

interface ConfirmSignInFormProps {
  account: Account;
  codeChallenge: string;
  onCodeCreated: (code: string) => Promise<void>;
}

export function ConfirmSignInForm({
  account,
  codeChallenge,
  onCodeCreated,
}: ConfirmSignInFormProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backend } = useServices();
  const { signOut } = useSignOut();
  const name = useAccountName(account);
  const { state, startAttempt } = useAuthAttempt();
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  // This refusal is a normal step, so it adds the password field and shows no error.
  const isSignInStale = state.status === 'failed' && state.reason === 'recentSignInRequired';
  if (isSignInStale && !isPasswordRequired) setIsPasswordRequired(true);

  async function createCode(password: string): Promise<void> {
    if (isPasswordRequired) await backend.auth.reauthenticate(password);
    const { code } = await backend.callFunction('createSignInCode', { codeChallenge });
    await onCodeCreated(code);
  }

  const form = useAppForm({
    defaultValues: { password: '' },
    onSubmit: ({ value }) => startAttempt(() => createCode(value.password)),
  });

  return (
    <form.AppForm>
      <EntryCard heading={{ title: t('hostedSignIn.title'), message: t('hostedSignIn.warning') }}>
        <View style={[styles.account, { backgroundColor: colors.primaryContainer }]}>
          <Avatar name={name} />
          <RowText title={name} titleWeight="semibold" subtitle={account.email} />
        </View>
        {isPasswordRequired && (
          <form.AppField
            name="password"
            validators={{ onChange: ({ value }) => validateCurrentPassword(value) }}
          >
            {(field) => (
              <field.PasswordField
                label={t('auth.password')}
                hint={t('errors.recentSignInRequired')}
                autoFocus
                submitOnReturn
              />
            )}
          </form.AppField>
        )}
        <AttemptButton
          label={t('hostedSignIn.confirm')}
          state={isSignInStale ? { status: 'idle' } : state}
        />
        <Button variant="outline" label={t('auth.useAnotherAccount')} onPress={signOut} />
      </EntryCard>
    </form.AppForm>
  );
}

const styles = StyleSheet.create({
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.row,
  },
});
