import fc from 'fast-check';

import { NOW } from '@/test/builders/organisation';

import { DAY_MS, HOUR_MS } from '../time';
import { planHistory } from './plan';
import { resolveRange } from './ranges';

/** At most yesterday is marked in ordinary use, and a query without results is billed as one read. */
function countReads({ spans }) {
  const periodsMs = { days: DAY_MS, months: 30 * DAY_MS, markedDays: Infinity };
  return spans
    .map(
      ({ kind, firstStart, lastStart }) =>
        Math.round((lastStart - firstStart) / periodsMs[kind]) + 1,
    )
    .reduce((total, count) => total + count);
}

describe('planHistory', () => {
  it.each([
    [7, 7, 'raw'],
    [8, 8, 'hourly'],
    [1, 365, 'raw'],
    [1, 366, 'hourly'],
  ])('plans %d days that start %d days ago as %s', (dayCount, ageDays, expected) => {
    const startTime = NOW - ageDays * DAY_MS;

    const plan = planHistory({ startTime, endTime: startTime + dayCount * DAY_MS }, NOW);

    expect(plan.resolution).toBe(expected);
  });

  it('reads months, both edge days and the marked days between them for 30 days', () => {
    const { spans } = planHistory({ startTime: NOW - 30 * DAY_MS, endTime: NOW }, NOW);

    expect(spans).toEqual(
      [
        ['months', '2026-12-01', '2027-01-01'],
        ['days', '2026-12-12', '2026-12-12'],
        ['markedDays', '2026-12-13', '2027-01-10'],
        ['days', '2027-01-11', '2027-01-11'],
      ].map(([kind, first, last]) => ({
        kind,
        firstStart: Date.parse(first),
        lastStart: Date.parse(last),
      })),
    );
  });

  it('keeps the spans of a preset while time passes within a UTC day', () => {
    const planAt = (now) => planHistory(resolveRange({ kind: '30d' }, 'Asia/Bangkok', now), now);

    expect(planAt(NOW + HOUR_MS).spans).toEqual(planAt(NOW).spans);
  });

  it.each([
    [7, 10],
    [90, 8],
  ])('needs for any %d days at most %d reads', (dayCount, maxReadCount) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 365 * 24 }), (hourCount) => {
        const endTime = NOW + hourCount * HOUR_MS;
        const range = { startTime: endTime - dayCount * DAY_MS - HOUR_MS, endTime };

        expect(countReads(planHistory(range, endTime))).toBeLessThanOrEqual(maxReadCount);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
