import { buildEquipment } from '@/test/builders/control';
import { NOW } from '@/test/builders/organisation';

import { HOUR_MS } from '../../time';
import { appendRun, MAX_RUNS_PER_MONTH, splitRunByMonth, summariseRuns } from './equipmentRuns';

const equipment = buildEquipment();

function buildRange(startHour: number, endHour: number) {
  return { startTime: NOW + startHour * HOUR_MS, endTime: NOW + endHour * HOUR_MS };
}

describe('appendRun', () => {
  it('stores seconds from the start of the month in format version 1', () => {
    const document = appendRun(
      equipment,
      appendRun(equipment, null, buildRange(0, 1)),
      buildRange(2, 2.5),
    );

    expect(document).toMatchObject({
      id: 'exhaust-fan_2027-01',
      formatVersion: 1,
      rows: '[[882000,3600],[889200,1800]]',
    });
  });

  it('adds the duration to the last row of a full document', () => {
    const rows = JSON.stringify(
      Array.from({ length: MAX_RUNS_PER_MONTH }, (_, index) => [index * 20, 10]),
    );
    const fullDocument = { ...appendRun(equipment, null, buildRange(0, 1)), rows };

    const document = appendRun(equipment, fullDocument, buildRange(0, 1));

    expect(JSON.parse(document.rows).slice(MAX_RUNS_PER_MONTH - 1)).toEqual([[499_980, 3610]]);
  });
});

describe('splitRunByMonth', () => {
  it('splits a run at the start of each UTC month', () => {
    const run = { startTime: Date.parse('2027-01-31'), endTime: Date.parse('2027-03-02') };

    expect(splitRunByMonth(run)).toEqual([
      { startTime: Date.parse('2027-01-31'), endTime: Date.parse('2027-02-01') },
      { startTime: Date.parse('2027-02-01'), endTime: Date.parse('2027-03-01') },
      { startTime: Date.parse('2027-03-01'), endTime: Date.parse('2027-03-02') },
    ]);
  });
});

describe('summariseRuns', () => {
  const document = appendRun(equipment, null, buildRange(-3, 0));

  it('counts only the part of a run inside the range', () => {
    expect(summariseRuns(equipment, [document], buildRange(-1.5, 5), NOW)).toEqual({
      periods: [buildRange(-1.5, 0)],
      totalHours: 1.5,
    });
  });

  it('joins a run in progress to the stored run that it continues', () => {
    const summary = summariseRuns(
      buildEquipment({ state: 'on' }),
      [document],
      buildRange(-5, 5),
      NOW + HOUR_MS,
    );

    expect(summary.periods).toEqual([buildRange(-3, 1)]);
  });

  it('ends a run in progress at its timer', () => {
    const timedEquipment = buildEquipment({ state: 'on', runEndsAt: NOW + HOUR_MS });

    expect(summariseRuns(timedEquipment, [], buildRange(-5, 5), NOW + 4 * HOUR_MS).totalHours).toBe(
      1,
    );
  });

  it('ignores the documents of other equipment', () => {
    expect(
      summariseRuns(buildEquipment({ id: 'pump' }), [document], buildRange(-5, 5), NOW).periods,
    ).toEqual([]);
  });
});
