import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from '@/constants/paperTheme';
import { THEMES, type ColorScheme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Uses Paper's ThemeProvider because PaperProvider also imports a 1.3 MB icon font. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  const theme = THEMES[colorScheme];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
