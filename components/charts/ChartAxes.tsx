import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

import { formatValueTicks, getValueLabelFontSize, listTimeLabels } from './axisLabels';
import { CHART_PADDING, LABEL_FONT_SIZE, type ChartData, type ChartLayout } from './chartLayout';
import { VictoryAxis } from './victory';
import { getVictoryLayoutProps } from './victoryProps';

const HIDDEN_LINE = { stroke: 'none' };

interface ChartAxesProps {
  data: ChartData;
  layout: ChartLayout;
}

export function ChartAxes({ data, layout }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const timeLabels = listTimeLabels(data, layout, useFormatters());
  const valueLabels = formatValueTicks(layout.valueAxis);
  const layoutProps = getVictoryLayoutProps(layout, data.range);
  const labelStyle = { fontFamily: FONT_FAMILIES.regular, fill: colors.textSecondary };

  // Without an orientation and an offset, an axis would move to the other's zero.
  return (
    <>
      <VictoryAxis
        {...layoutProps}
        dependentAxis
        orientation="left"
        offsetX={CHART_PADDING.left}
        tickValues={layout.valueAxis.ticks}
        tickFormat={(_tick, index) => valueLabels[index] ?? ''}
        style={{
          axis: HIDDEN_LINE,
          grid: { stroke: colors.outline, strokeOpacity: 0.22 },
          tickLabels: { ...labelStyle, fontSize: getValueLabelFontSize(valueLabels), padding: 4 },
        }}
      />
      <VictoryAxis
        {...layoutProps}
        orientation="bottom"
        offsetY={CHART_PADDING.bottom}
        tickValues={timeLabels.map(({ time }) => time)}
        tickFormat={(_tick, index) => timeLabels[index]?.text ?? ''}
        style={{
          axis: HIDDEN_LINE,
          ticks: { stroke: colors.outline, strokeOpacity: 0.5, size: 4 },
          tickLabels: { ...labelStyle, fontSize: LABEL_FONT_SIZE, padding: 6 },
        }}
      />
    </>
  );
}
