/** Sets the scheme of scroll bars and date inputs. Null follows the system setting. */
export function setSystemColorScheme(colorScheme: 'light' | 'dark' | null): void {
  document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
}
