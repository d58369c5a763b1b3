import { buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { buildReadings } from '@/test/builders/readings';

import { aggregateReadings } from './aggregation';

describe('aggregateReadings', () => {
  it.each([
    [[-3.5, null, 30], { count: 2, sum: 26.5, min: -3.5, max: 30 }],
    [[0.1, 0.2], { count: 2, sum: 0.3, min: 0.1, max: 0.2 }],
    [[null], null],
  ])('aggregates the values %j', (values, expected) => {
    const readings = values.map((airTempC, index) => buildReading({ ts: NOW + index, airTempC }));

    const [hour] = aggregateReadings(readings, 'Asia/Bangkok');

    expect(hour?.metrics.airTempC).toEqual(expected);
  });

  it('derives vpdKpa from each reading and not from the averages', () => {
    const readings = [
      buildReading({ airTempC: 30, airHumidityPct: 70 }),
      buildReading({ ts: NOW + 1, airTempC: 20, airHumidityPct: 100 }),
    ];

    const [hour] = aggregateReadings(readings, 'Asia/Bangkok');

    expect(hour?.metrics.vpdKpa).toEqual({ count: 2, sum: 1.273, min: 0, max: 1.273 });
  });

  it.each([
    ['Asia/Bangkok', '2027-01-11T12:00:00+07:00'],
    ['Asia/Yangon', '2027-01-11T11:00:00+06:30'],
    ['Asia/Kathmandu', '2027-01-11T10:00:00+05:45'],
    ['America/St_Johns', '2027-01-11T01:00:00-03:30'],
  ])('starts an hour on the clock of %s', (timezone, expected) => {
    const [hour] = aggregateReadings([buildReading()], timezone);

    expect(hour?.hourStart).toBe(Date.parse(expected));
  });

  it('separates the two 02:00 hours at the end of daylight saving', () => {
    const startTime = Date.parse('2026-10-25T02:00:00+02:00');

    const hours = aggregateReadings(buildReadings({ startTime, count: 40 }), 'Europe/Amsterdam');

    expect(hours.map((hour) => hour.metrics.airTempC?.count)).toEqual([20, 20]);
  });
});
