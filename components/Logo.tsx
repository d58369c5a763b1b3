import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

interface LogoProps {
  size?: number;
  /** False leaves the greenhouse empty, for an illustration that places an icon in it. */
  hasSeedling?: boolean;
}

/** The same drawing as assets/logo.svg, in the theme's colours. */
export function Logo({ size = 32, hasSeedling = true }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 56 56">
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        {hasSeedling && (
          <Path
            stroke={colors.brandGreen}
            d="M28 48V33c0-7 4-10 11-10 0 7-4 10-11 10M28 36.5c0-6.5-4-9.5-10-9.5 0 6.5 4 9.5 10 9.5"
          />
        )}
        <Path stroke={colors.text} d="M4 48h48M9 48V24.5L28 8l19 16.5V48" />
      </G>
    </Svg>
  );
}
