import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';

import { useAppFonts } from '@/hooks/useAppFonts';
import { useTheme } from '@/hooks/useTheme';

import { GestureRoot } from './GestureRoot';
import { AppProviders } from './providers/AppProviders';
import { useLocaleSync } from './useLocaleSync';

void SplashScreen.preventAutoHideAsync();

function RootNavigator(): ReactElement | null {
  const { colors, colorScheme } = useTheme();
  const areFontsReady = useAppFonts();
  useLocaleSync();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  // The window and the navigator show through during transitions and rotation.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors.background]);

  if (!areFontsReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  return (
    <GestureRoot>
      <AppProviders>
        <RootNavigator />
      </AppProviders>
    </GestureRoot>
  );
}
