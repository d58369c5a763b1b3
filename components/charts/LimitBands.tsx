import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/typography';
import type { LimitPeriod } from '@/domain/alerts/limits';
import { groupBy } from '@/domain/groupBy';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/i18n/numberFormat';

import { LABEL_FONT_SIZE, type ChartLayout } from './chartLayout';

const BOUNDS = ['min', 'max'] as const;

/** From a limit's line to the baseline of its label, which lies inside the band. */
const LABEL_OFFSETS = { min: -8, max: 14 };
const MIN_LABELLED_WIDTH = 52;

interface LimitBandsProps {
  periods: readonly LimitPeriod[];
  layout: ChartLayout;
}

/** Shades the values that are inside the limits in force, and draws each limit as a dashed line. */
export function LimitBands({ periods, layout }: LimitBandsProps): ReactElement | null {
  const { colors } = useTheme();
  const { getX, getY, valueAxis } = layout;

  let bandPath = '';
  let linePath = '';
  for (const { startTime, endTime, min, max } of periods) {
    if (min === null && max === null) continue;
    const [left, right] = [getX(startTime), getX(endTime)];
    const [top, bottom] = [getY(max ?? valueAxis.max), getY(min ?? valueAxis.min)];
    bandPath += `M${left},${top}H${right}V${bottom}H${left}Z`;
    if (max !== null) linePath += `M${left},${top}H${right}`;
    if (min !== null) linePath += `M${left},${bottom}H${right}`;
  }
  if (bandPath === '') return null;

  return (
    <G>
      <Path testID="limit-band" d={bandPath} fill={colors.successContainer} />
      <Path d={linePath} fill="none" stroke={colors.error} strokeDasharray="4,4" />
    </G>
  );
}

/** Labels each distinct limit once, in its longest period, if that is wide enough. */
export function LimitLabels({ periods, layout: { getX, getY } }: LimitBandsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getWidth = (period: LimitPeriod): number => getX(period.endTime) - getX(period.startTime);
  const widePeriods = periods
    .filter((period) => getWidth(period) >= MIN_LABELLED_WIDTH)
    .sort((first, second) => getWidth(second) - getWidth(first));

  const labels = BOUNDS.flatMap((bound) =>
    [...groupBy(widePeriods, (period) => period[bound])].flatMap(([limit, [period]]) => {
      if (limit === null) return [];
      return {
        x: getX((period.startTime + period.endTime) / 2),
        y: getY(limit) + LABEL_OFFSETS[bound],
        children: t(`history.chart.limits.${bound}`, { limit: formatNumber(limit) }),
      };
    }),
  );
  return (
    <G fontFamily={FONT_FAMILIES.regular} fontSize={LABEL_FONT_SIZE} textAnchor="middle">
      {labels.map((label) => (
        <G key={label.children}>
          {/* The outline keeps the label readable where a line crosses it. */}
          <SvgText
            {...label}
            stroke={colors.successContainer}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <SvgText {...label} fill={colors.error} />
        </G>
      ))}
    </G>
  );
}
