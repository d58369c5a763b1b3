import { createContext } from 'react';

import type { Locale } from '@/domain/teams/types';

import { useRequiredContext } from './useRequiredContext';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Stored on this phone. They apply while signed out and can be changed offline. */
export interface Preferences {
  locale: Locale;
  setLocale: (locale: Locale) => void;
  /** A language that the user chose and that the User document does not have yet. */
  unsavedLocale: Locale | null;
  markLocaleSaved: () => void;
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export const PreferencesContext = createContext<Preferences | null>(null);

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
