import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@/constants/theme';

/** The number of cards that fit side by side, allowing for the permanent drawer. */
export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINTS.wideDesktop) return 3;
  return width >= BREAKPOINTS.tablet ? 2 : 1;
}
