import { getTimeTicks, type ValueAxis } from '@/domain/history/ticks';
import type { DateFormatters } from '@/i18n/dateFormat';
import { formatNumber } from '@/i18n/numberFormat';

import { LABEL_FONT_SIZE, type ChartData, type ChartLayout } from './chartLayout';

const FULL_SIZE_VALUE_LABEL_LENGTH = 4.5;
const TIME_TICK_SPACING = 58;
const MAX_TIME_TICK_COUNT = 9;
const TIME_LABEL_WIDTH = 40;
const MIN_TIME_LABEL_SPACING = 44;

/** An axis that reaches 10,000 is labelled in thousands: `60k`. */
export function formatValueTicks({ ticks, max, decimalCount }: ValueAxis): string[] {
  return ticks.map((tick) =>
    max >= 10_000 && tick !== 0
      ? `${formatNumber(tick / 1000)}k`
      : formatNumber(tick, decimalCount),
  );
}

/** A narrow span of large values, such as 52.401k, needs smaller digits to fit beside the plot. */
export function getValueLabelFontSize(labels: readonly string[]): number {
  const maxLength = Math.max(...labels.map((label) => label.length));
  return LABEL_FONT_SIZE * Math.min(1, FULL_SIZE_VALUE_LABEL_LENGTH / maxLength);
}

interface TimeLabel {
  text: string;
  tickX: number;
  /** The centre of the text, which is left of `tickX` where the right edge would clip it. */
  textX: number;
}

/** A midnight is labelled with its date. A label that would overlap the previous one is omitted. */
export function listTimeLabels(
  { range, timezone }: Pick<ChartData, 'range' | 'timezone'>,
  { width, getX }: Pick<ChartLayout, 'width' | 'getX'>,
  { formatTime, formatDayMonth }: DateFormatters,
): TimeLabel[] {
  const maxTickCount = Math.min(width / TIME_TICK_SPACING, MAX_TIME_TICK_COUNT);
  const { unit, times } = getTimeTicks(range, timezone, maxTickCount);
  const labels = times.map((time) => {
    const clockText = formatTime(time, timezone);
    const showsDate = unit === 'day' || clockText === '00:00';
    return {
      text: showsDate ? formatDayMonth(time, timezone) : clockText,
      tickX: getX(time),
      textX: Math.min(getX(time), width - TIME_LABEL_WIDTH / 2),
    };
  });
  return labels.filter(({ textX }, index) => {
    const previousLabel = labels[index - 1];
    return previousLabel === undefined || textX - previousLabel.textX >= MIN_TIME_LABEL_SPACING;
  });
}
