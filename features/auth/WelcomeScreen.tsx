// PLACEHOLDER: replaced by the screen that offers invites and creates an organisation.
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  const { signOut } = useSignOut();
  if (status === 'loading') return <LoadingScreen />;
  if (status !== 'noOrganisation') return <Redirect href="/" />;
  return (
    <EntryScreen title={t('common.appName')}>
      <Button label={t('navigation.signOut')} onPress={signOut} />
    </EntryScreen>
  );
}
