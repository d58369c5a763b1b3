import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { GreenhouseType } from '@/domain/greenhouses/types';
import { useTheme } from '@/hooks/useTheme';

const HOUSE_OFFSETS = [1, 51, 101];

/** Each house is 44 units wide and stands on the bottom edge. */
const HOUSE_PATHS: Record<GreenhouseType, Record<'frame' | 'plants', string>> = {
  soil: {
    frame: 'M0 42V16L22 2l22 14v26M0 16h44M22 2v14M11 9v7M33 9v7',
    plants: 'M22 42V32M22 35c-6 0-9-3-9-8 6 0 9 3 9 8zM22 32c0-6 3-10 10-10 0 6-4 10-10 10z',
  },
  hydroponic: {
    frame: 'M0 42V24a22 22 0 0 1 44 0v18M0 30h44M7 36q2.5-2.5 5 0t5 0 5 0 5 0 5 0 5 0',
    plants:
      'M22 30c-7 0-10-4-10-10 6 0 10 4 10 10 0-6 4-10 10-10 0 6-3 10-10 10zM18 21c-1-4 1-7 4-9 3 2 5 5 4 9',
  },
};

/** A row of three houses. It scales to fit its parent and is never cropped. */
export function GreenhouseDrawing({ type }: { type: GreenhouseType }): ReactElement {
  const { colors } = useTheme();
  const { frame, plants } = HOUSE_PATHS[type];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 146 42" preserveAspectRatio="xMaxYMax meet">
      {HOUSE_OFFSETS.map((offset) => (
        <G
          key={offset}
          transform={`translate(${offset} 0)`}
          stroke={colors.bannerDrawing}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={frame} fill="none" />
          <Path d={plants} fill={colors.bannerDrawing} />
        </G>
      ))}
    </Svg>
  );
}
