import Ionicons from '@expo/vector-icons/Ionicons';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ThemeProvider';
import { ToastProvider } from '@/components/ToastProvider';
import type { Locale } from '@/domain/teams/types';
import { createI18n } from '@/i18n/createI18n';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// As in the app, the font loads first. Otherwise each icon updates its state after the test's act.
beforeAll(() => Ionicons.loadFont());

/** Renders a component that needs the theme and translations, and no session or router. */
export function renderComponent(element: ReactElement, locale: Locale = 'en') {
  const i18n = createI18n(locale);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider colorScheme="light">
              <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return render(element, { wrapper: Providers });
}
