import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { useAppForm } from '@/components/form/useAppForm';
import { EntryCard } from '@/components/navigation/EntryCard';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { SPACING } from '@/constants/theme';
import { normaliseEmail } from '@/domain/teams/emails';
import { HostedSignInButton } from '@/features/hostedSignIn/HostedSignInButton';
import { useServices } from '@/hooks/useServices';

import { AttemptButton } from './AttemptButton';
import { EmailField } from './EmailField';
import { validateCurrentPassword } from './passwords';
import { SignedOutGuard } from './SignedOutGuard';
import { useAuthAttempt } from './useAuthAttempt';
import { useReturnPath } from './useReturnPath';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const returnTo = useReturnPath();
  const { state, startAttempt } = useAuthAttempt();
  const passwordRef = useRef<TextInput>(null);
  const form = useAppForm({
    defaultValues: { email: '', password: '' },
    onSubmit: ({ value }) =>
      startAttempt(() => backend.auth.signIn(normaliseEmail(value.email), value.password)),
  });

  function openPasswordReset(): void {
    const email = normaliseEmail(form.getFieldValue('email'));
    router.navigate({ pathname: '/reset-password', params: { email, returnTo } });
  }

  return (
    <SignedOutGuard>
      <EntryScreen title={t('auth.signIn')} largeLogo>
        <form.AppForm>
          <EntryCard>
            <EmailField form={form} fields={{ email: 'email' }} nextInputRef={passwordRef} />
            <form.AppField
              name="password"
              validators={{ onChange: ({ value }) => validateCurrentPassword(value) }}
            >
              {(field) => (
                <field.PasswordField ref={passwordRef} label={t('auth.password')} submitOnReturn />
              )}
            </form.AppField>
            <Button
              variant="text"
              compact
              label={t('auth.forgotPassword')}
              onPress={openPasswordReset}
              style={styles.resetLink}
            />
            <AttemptButton label={t('auth.signIn')} state={state} />
            <Button
              variant="outline"
              label={t('auth.createAccount')}
              onPress={() => router.navigate({ pathname: '/sign-up', params: { returnTo } })}
            />
            {Platform.OS !== 'web' && <HostedSignInButton />}
          </EntryCard>
        </form.AppForm>
      </EntryScreen>
    </SignedOutGuard>
  );
}

const styles = StyleSheet.create({
  // The link's touch target takes the place of the gaps around it.
  resetLink: { alignSelf: 'flex-end', marginVertical: -SPACING.md },
});
