import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { getSeriesStyle } from './seriesStyles';

const SWATCH_HEIGHT = 16;
const LINE_SWATCH_WIDTH = 40;

interface SeriesMarkerProps {
  seriesIndex: number;
  x: number;
  y: number;
}

/** Must be rendered inside an `Svg`. */
export function SeriesMarker({ seriesIndex, x, y }: SeriesMarkerProps): ReactElement {
  const theme = useTheme();
  const { color, markerPath } = getSeriesStyle(theme, seriesIndex);
  return (
    <Path
      d={markerPath}
      transform={`translate(${x} ${y})`}
      fill={color}
      stroke={theme.colors.surface}
      strokeWidth={2}
    />
  );
}

interface SeriesSwatchProps {
  seriesIndex: number;
  showsLine?: boolean;
}

/** Identifies a series in a legend or a table. */
export function SeriesSwatch({ seriesIndex, showsLine = false }: SeriesSwatchProps): ReactElement {
  const { color, dashArray } = getSeriesStyle(useTheme(), seriesIndex);
  const width = showsLine ? LINE_SWATCH_WIDTH : SWATCH_HEIGHT;
  const middleY = SWATCH_HEIGHT / 2;
  const markerX = width - middleY;
  return (
    <View aria-hidden>
      <Svg width={width} height={SWATCH_HEIGHT}>
        {showsLine && (
          <Path
            d={`M1,${middleY}H${markerX}`}
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={dashArray}
          />
        )}
        <SeriesMarker seriesIndex={seriesIndex} x={markerX} y={middleY} />
      </Svg>
    </View>
  );
}
