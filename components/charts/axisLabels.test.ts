import { getValueAxis } from '@/domain/history/ticks';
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
  it.each([
    ['en', ['12:00', '18:00', '11 Jan', '06:00']],
    ['th', ['12:00', '18:00', '11 ม.ค.', '06:00']],
  ] as const)(
    'labels 24 hours in %s, without the label at the right edge',
    (locale, expectedLabels) => {
      const range = { startTime: NOW - DAY_MS, endTime: NOW + 1 };
      const layout = {
        width: 326,
        getX: createLinearScale([range.startTime, range.endTime], [34, 320]),
      };
      const formatters = createFormatters(createI18n(locale).t, locale);

      const labels = listTimeLabels({ range, timezone: 'Asia/Bangkok' }, layout, formatters);

      expect(labels.map(({ text }) => text)).toEqual(expectedLabels);
    },
  );
});
