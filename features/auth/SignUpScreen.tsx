import { Redirect } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { FieldError } from '@/components/form/fieldError';
import { useAppForm } from '@/components/form/useAppForm';
import { EntryCard } from '@/components/navigation/EntryCard';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { normaliseName, validateName } from '@/domain/names';
import { isInvitePath } from '@/features/invites/invitePaths';
import { useSession } from '@/hooks/useSession';

import { AttemptButton } from './AttemptButton';
import { BackToSignInButton } from './BackToSignInButton';
import { EmailField } from './EmailField';
import { FOOTER_LINK_PROPS } from './footerLinkProps';
import { validateNewPassword } from './passwords';
import { SignedOutGuard } from './SignedOutGuard';
import { useReturnPath } from './useReturnPath';
import { useSignUp } from './useSignUp';

function validateOptionalName(name: string): FieldError | null {
  return normaliseName(name) === '' ? null : validateName(name);
}

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const returnPath = useReturnPath();
  const isFromInviteLink = returnPath !== undefined && isInvitePath(returnPath);
  const { state, isAwaitingMembership, signUp } = useSignUp();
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
                validators={{ onChange: ({ value }) => validateOptionalName(value) }}
              >
                {(field) => (
                  <field.TextField
                    ref={organisationRef}
                    label={t('auth.organisationName')}
                    hint={t('auth.organisationNameHint')}
                    autoCapitalize="words"
                    nextInputRef={emailRef}
                  />
                )}
              </form.AppField>
            )}
            <EmailField
              form={form}
              fields={{ email: 'email' }}
              inputRef={emailRef}
              nextInputRef={passwordRef}
            />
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
            <BackToSignInButton {...FOOTER_LINK_PROPS} />
          </EntryCard>
        </form.AppForm>
      </EntryScreen>
    </SignedOutGuard>
  );
}
