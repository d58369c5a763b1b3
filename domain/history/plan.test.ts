import fc from 'fast-check';

import { NOW } from '@/test/builders/organisation';

import { DAY_MS, HOUR_MS } from '../time';
import { planHistory, type DocumentSpan, type HistoryPlan } from './plan';
import { resolveRange } from './ranges';

/** At most yesterday is marked in ordinary use, and a query without results is billed as one read. */
function countReads(plan: HistoryPlan) {
  const countPeriods = ({ firstStart, lastStart }: DocumentSpan, periodMs: number) =>
    Math.round((lastStart - firstStart) / periodMs) + 1;
  return plan.resolution === 'raw'
    ? countPeriods(plan.daySpan, DAY_MS)
    : countPeriods(plan.monthSpan, 30 * DAY_MS) + plan.edgeDayStarts.length + 1;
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
    const plan = planHistory({ startTime: NOW - 30 * DAY_MS, endTime: NOW }, NOW);

    expect(plan).toMatchObject({
      edgeDayStarts: [Date.parse('2026-12-12'), Date.parse('2027-01-11')],
      markedDaySpan: { firstStart: Date.parse('2026-12-13'), lastStart: Date.parse('2027-01-10') },
      monthSpan: { firstStart: Date.parse('2026-12-01'), lastStart: Date.parse('2027-01-01') },
    });
  });

  it('keeps the documents of a preset while time passes within a UTC day', () => {
    const getPlanAt = (now: number) =>
      planHistory(resolveRange({ kind: '30d' }, 'Asia/Bangkok', now), now);

    const { range, ...expected } = getPlanAt(NOW);

    expect(getPlanAt(NOW + HOUR_MS)).toMatchObject(expected);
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
