import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const english = createFormatters(createI18n('en').t, 'en');
const thai = createFormatters(createI18n('th').t, 'th');
const TIMEZONE = 'Asia/Bangkok';
/** Saturday 9 January 2027, 01:30 in Bangkok. */
const NOW = Date.parse('2027-01-08T18:30:00Z');

describe('formatAge', () => {
  it.each([
    [-MINUTE_MS, 'just now'],
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1\u00A0min ago'],
    [HOUR_MS - 1, '59\u00A0min ago'],
    [HOUR_MS, '1\u00A0h ago'],
    [DAY_MS, '1\u00A0day ago'],
    [2 * DAY_MS, '2\u00A0days ago'],
  ])('formats %d ms as %j', (ageMs, expected) => {
    expect(english.formatAge(ageMs)).toBe(expected);
  });

  it.each([
    [5 * MINUTE_MS, '5\u00A0นาทีที่แล้ว'],
    [DAY_MS, '1\u00A0วันที่แล้ว'],
  ])('formats %d ms in Thai as %j', (ageMs, expected) => {
    expect(thai.formatAge(ageMs)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [-1, '0\u00A0s'],
    [45_000, '45\u00A0s'],
    [12.5 * MINUTE_MS, '12\u00A0min'],
    [HOUR_MS, '1\u00A0h'],
    [90 * MINUTE_MS, '1\u00A0h\u00A030\u00A0min'],
    [31 * HOUR_MS, '1\u00A0day\u00A07\u00A0h'],
  ])('formats %d ms as %j', (durationMs, expected) => {
    expect(english.formatDuration(durationMs)).toBe(expected);
  });

  it('counts past 24 hours when largestUnit is hours', () => {
    expect(english.formatDuration(31 * HOUR_MS, 'hours')).toBe('31\u00A0h');
  });
});

describe('formatDateTime', () => {
  it.each([
    ['Asia/Bangkok', '9 Jan 2027 01:30'],
    ['Asia/Kathmandu', '9 Jan 2027 00:15'],
    ['Europe/Amsterdam', '8 Jan 2027 19:30'],
  ])('uses the wall clock of %s', (timezone, expected) => {
    expect(english.formatDateTime(NOW, timezone)).toBe(expected);
  });

  it('uses the Thai month name and the Buddhist year in Thai', () => {
    expect(thai.formatDateTime(NOW, TIMEZONE)).toBe('9 ม.ค. 2570 01:30');
  });
});

describe('formatWeekday', () => {
  it('names the local weekday', () => {
    expect(thai.formatWeekday(NOW, TIMEZONE)).toBe('ส.');
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['2027-01-09T00:00+07:00', 'Today'],
    ['2027-01-08T23:59+07:00', 'Yesterday'],
    ['2027-01-10T00:00+07:00', 'Tomorrow'],
    ['2027-01-07T23:59+07:00', 'Thursday 7 Jan 2027'],
  ])('formats %s as %j', (isoTime, expected) => {
    expect(english.formatDayHeading(Date.parse(isoTime), TIMEZONE, NOW)).toBe(expected);
  });
});

describe('formatRecentTime', () => {
  it.each([
    ['2027-01-09T00:05+07:00', '00:05'],
    ['2027-01-08T23:59+07:00', '8 Jan 23:59'],
    ['2026-01-09T00:05+07:00', '9 Jan 2026 00:05'],
  ])('formats %s as %j', (isoTime, expected) => {
    expect(english.formatRecentTime(Date.parse(isoTime), TIMEZONE, NOW)).toBe(expected);
  });
});

describe('getMetricName', () => {
  it.each([
    ['soilPh', undefined, 'Soil pH'],
    ['soilPh', 'soil', 'Soil pH'],
    ['soilPh', 'hydroponic', 'pH'],
    ['airTempC', 'hydroponic', 'Air temp'],
  ] as const)('names %s for greenhouse type %s as %j', (metric, greenhouseType, expected) => {
    expect(english.getMetricName(metric, greenhouseType)).toBe(expected);
  });
});
