import { getValueAxis } from '@/domain/history/ticks';
import type { Locale } from '@/domain/teams/types';
import { DAY_MS } from '@/domain/time';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { NOW } from '@/test/builders/organisation';

import { formatValueTicks, listTimeLabels } from './axisLabels';
import { createLinearScale } from './linearScale';

describe('formatValueTicks', () => {
  it.each([
    ['lightLux', 0, 200_000, ['0', '100k', '200k']],
    ['lightLux', 0, 1900, ['0', '1,000', '2,000']],
    ['airTempC', -20, 15, ['−20', '0', '20']],
    ['soilPh', 6, 7, ['6.0', '6.5', '7.0']],
  ] as const)('labels %s from %d to %d', (metric, min, max, expectedLabels) => {
    expect(formatValueTicks(getValueAxis({ min, max }, metric, 3))).toEqual(expectedLabels);
  });
});

describe('listTimeLabels', () => {
  /** The labels of the 24 hours up to noon, whose last tick is at the right end of the plot. */
  function listDayLabels(locale: Locale, width: number) {
    const range = { startTime: NOW - DAY_MS, endTime: NOW + 1 };
    const getX = createLinearScale([range.startTime, range.endTime], [34, width - 6]);
    const formatters = createFormatters(createI18n(locale).t, locale);
    return listTimeLabels({ range, timezone: 'Asia/Bangkok' }, { width, getX }, formatters);
  }

  it.each([
    ['en', ['12:00', '18:00', '11 Jan', '06:00', '12:00']],
    ['th', ['12:00', '18:00', '11 ม.ค.', '06:00', '12:00']],
  ] as const)('labels midnight with its date in %s', (locale, expectedLabels) => {
    expect(listDayLabels(locale, 326).map(({ text }) => text)).toEqual(expectedLabels);
  });

  it('moves the last label inside the right edge', () => {
    expect(listDayLabels('en', 326).at(-1)?.textX).toBe(306);
  });

  it('omits the last label when it would overlap the previous one', () => {
    expect(listDayLabels('en', 256).at(-1)?.text).toBe('06:00');
  });
});
