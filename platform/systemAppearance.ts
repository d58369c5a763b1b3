import { Appearance } from 'react-native';

/** Sets the scheme of the system's own views, such as pickers. Null follows the system setting. */
export function setSystemColorScheme(colorScheme: 'light' | 'dark' | null): void {
  Appearance.setColorScheme(colorScheme ?? 'unspecified');
}
