import type { ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

import { formatValueTicks, getValueLabelFontSize, listTimeLabels } from './axisLabels';
import { CHART_PADDING, LABEL_FONT_SIZE, type ChartData, type ChartLayout } from './chartLayout';
import { VictoryAxis } from './victory';
import { getVictoryLayoutProps } from './victoryProps';

const TIME_TICK_LENGTH = 4;
const TIME_LABEL_BASELINE_OFFSET = 20;

interface AxisProps {
  data: ChartData;
  layout: ChartLayout;
}

export function ValueAxis({ data, layout }: AxisProps): ReactElement {
  const { colors } = useTheme();
  const labels = formatValueTicks(layout.valueAxis);

  // Without `orientation` and `offsetX`, Victory positions the axis at time 0.
  return (
    <VictoryAxis
      {...getVictoryLayoutProps(layout, data.range)}
      dependentAxis
      orientation="left"
      offsetX={CHART_PADDING.left}
      tickValues={layout.valueAxis.ticks}
      tickFormat={(_tick, index) => labels[index] ?? ''}
      style={{
        axis: { stroke: 'none' },
        grid: { stroke: colors.outline, strokeOpacity: 0.22 },
        tickLabels: {
          fontFamily: FONT_FAMILIES.regular,
          fontSize: getValueLabelFontSize(labels),
          fill: colors.textSecondary,
          padding: 4,
        },
      }}
    />
  );
}

/** Drawn without Victory, because the last label can be off its tick's centre. */
export function TimeAxis({ data, layout }: AxisProps): ReactElement {
  const { colors } = useTheme();
  const labels = listTimeLabels(data, layout, useFormatters());
  const axisY = layout.height - CHART_PADDING.bottom;
  return (
    <G fontFamily={FONT_FAMILIES.regular} fontSize={LABEL_FONT_SIZE} textAnchor="middle">
      {labels.map(({ text, tickX, textX }) => (
        <G key={tickX}>
          <Path
            d={`M${tickX},${axisY}v${TIME_TICK_LENGTH}`}
            stroke={colors.outline}
            strokeOpacity={0.5}
          />
          <SvgText x={textX} y={axisY + TIME_LABEL_BASELINE_OFFSET} fill={colors.textSecondary}>
            {text}
          </SvgText>
        </G>
      ))}
    </G>
  );
}
