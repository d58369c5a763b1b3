import { createContext, useContext } from 'react';

import type { ColorName } from '@/constants/theme';

import { useTheme } from './useTheme';

/** True inside a card or dialog; false directly on the page background. */
export const OnSurfaceContext = createContext(false);

export function useIsOnSurface(): boolean {
  return useContext(OnSurfaceContext);
}

/** These colours have a contrast under 4.5:1 on the page background. */
const BACKGROUND_SUBSTITUTES: Partial<Record<ColorName, ColorName>> = {
  textSecondary: 'textSecondaryOnBackground',
  primary: 'linkOnBackground',
};

/** Resolves a text or icon colour for the layer on which the caller is rendered. */
export function useContentColor(colorName: ColorName): string {
  const { colors } = useTheme();
  const isOnSurface = useIsOnSurface();
  return colors[isOnSurface ? colorName : (BACKGROUND_SUBSTITUTES[colorName] ?? colorName)];
}
