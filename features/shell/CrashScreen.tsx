import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { EntryScreen } from '@/components/navigation/EntryScreen';

import { PreferencesProvider } from './providers/PreferencesProvider';

function CrashMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryScreen title={t('navigation.crash.title')}>
      <ErrorState
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        onRetry={retry}
      />
    </EntryScreen>
  );
}

/** Replaces the root layout, and with it every provider, after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <PreferencesProvider>
      <CrashMessage retry={retry} />
    </PreferencesProvider>
  );
}
