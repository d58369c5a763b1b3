import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';

import { ThemeProvider } from '@/components/ThemeProvider';
import {
  APPEARANCES,
  PreferencesContext,
  type Appearance,
  type Preferences,
} from '@/hooks/usePreferences';
import { useStoredValue } from '@/hooks/useStoredValue';
import { createI18n } from '@/i18n/createI18n';
import { getPhoneLocale, parseLocale } from '@/platform/phoneLocale';
import { setSystemColorScheme } from '@/platform/systemAppearance';

function parseAppearance(value: unknown): Appearance | null {
  return APPEARANCES.find((appearance) => appearance === value) ?? null;
}

export function PreferencesProvider({ children }: PropsWithChildren): ReactElement | null {
  const storedLocale = useStoredValue('locale', parseLocale);
  const { value: unsavedLocale, setValue: setUnsavedLocale } = useStoredValue(
    'unsavedLocale',
    parseLocale,
  );
  const storedAppearance = useStoredValue('appearance', parseAppearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = storedLocale.value ?? getPhoneLocale();
  const appearance = storedAppearance.value ?? 'system';
  const chosenColorScheme = appearance === 'system' ? null : appearance;

  useEffect(() => setSystemColorScheme(chosenColorScheme), [chosenColorScheme]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  const i18n = useMemo(() => createI18n(locale), [locale]);
  const { setValue: storeLocale } = storedLocale;
  const { setValue: setAppearance } = storedAppearance;
  const preferences = useMemo(
    (): Preferences => ({
      locale,
      setLocale(newLocale) {
        storeLocale(newLocale);
        setUnsavedLocale(newLocale);
      },
      unsavedLocale,
      markLocaleSaved: () => setUnsavedLocale(null),
      appearance,
      setAppearance,
    }),
    [locale, storeLocale, unsavedLocale, setUnsavedLocale, appearance, setAppearance],
  );

  if (!storedLocale.isRestored || !storedAppearance.isRestored) return null;
  return (
    <PreferencesContext value={preferences}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider colorScheme={chosenColorScheme ?? systemColorScheme}>
          {children}
        </ThemeProvider>
      </I18nextProvider>
    </PreferencesContext>
  );
}
