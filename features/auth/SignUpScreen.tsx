import { Redirect } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useAppForm } from '@/components/form/useAppForm';
import { EntryCard } from '@/components/navigation/EntryCard';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { validateName } from '@/domain/names';
import { validateEmail } from '@/domain/teams/emails';
import { isInvitePath } from '@/features/invites/invitePaths';
import { useSession } from '@/hooks/useSession';

import { AttemptButton } from './AttemptButton';
import { BackToSignInButton } from './BackToSignInButton';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { validateNewPassword } from './passwords';
import { SignedOutGuard } from './SignedOutGuard';
import { useReturnPath } from './useReturnPath';
import { useSignUp } from './useSignUp';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const returnPath = useReturnPath();
  const isFromInviteLink = returnPath !== undefined && isInvitePath(returnPath);
  const { state, isAwaitingMembership, signUp } = useSignUp(isFromInviteLink);
  const organisationRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useAppForm({
    defaultValues: { displayName: '', organisationName: '', email: '', password: '' },
    onSubmit: ({ value }) => signUp(value),
  });

  if (session.status === 'noOrganisation' && !isAwaitingMembership && returnPath === undefined) {
    const organisationName = form.getFieldValue('organisationName');
    return <Redirect href={{ pathname: '/welcome', params: { organisationName } }} />;
  }

  const message = t(isFromInviteLink ? 'invites.intro.signUpMessage' : 'auth.signUpMessage');
  return (
    <SignedOutGuard awaitingMembership={isAwaitingMembership}>
      <EntryScreen title={t('auth.createAccount')}>
        <form.AppForm>
          <EntryCard heading={{ title: t('auth.signUpTitle'), message }}>
            <form.AppField
              name="displayName"
              validators={{ onChange: ({ value }) => validateName(value) }}
            >
              {(field) => (
                <field.TextField
                  label={t('auth.displayName')}
                  autoCapitalize="words"
                  autoComplete="name"
                  nextInputRef={isFromInviteLink ? emailRef : organisationRef}
                />
              )}
            </form.AppField>
            {!isFromInviteLink && (
              <form.AppField
                name="organisationName"
                validators={{ onChange: ({ value }) => validateName(value) }}
              >
                {(field) => (
                  <field.TextField
                    ref={organisationRef}
                    label={t('auth.organisationName')}
                    autoCapitalize="words"
                    nextInputRef={emailRef}
                  />
                )}
              </form.AppField>
            )}
            <form.AppField
              name="email"
              validators={{ onChange: ({ value }) => validateEmail(value) }}
            >
              {(field) => (
                <field.TextField
                  {...EMAIL_INPUT_PROPS}
                  ref={emailRef}
                  label={t('auth.email')}
                  nextInputRef={passwordRef}
                />
              )}
            </form.AppField>
            <form.AppField
              name="password"
              validators={{ onChange: ({ value }) => validateNewPassword(value) }}
            >
              {(field) => (
                <field.PasswordField
                  ref={passwordRef}
                  label={t('auth.password')}
                  hint={t('auth.passwordHint')}
                  autoComplete="new-password"
                  submitOnReturn
                />
              )}
            </form.AppField>
            <AttemptButton label={t('auth.createAccount')} state={state} />
            <BackToSignInButton />
          </EntryCard>
        </form.AppForm>
      </EntryScreen>
    </SignedOutGuard>
  );
}
