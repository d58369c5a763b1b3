import { buildLogEntry } from '@/test/builders/teams';

import { groupEntriesByDay } from './groupEntriesByDay';

function buildEntryAt(time: string) {
  return buildLogEntry({ action: 'createOrganisation', detail: {} }, { ts: Date.parse(time) });
}

describe('groupEntriesByDay', () => {
  it('splits the entries at midnight in the given time zone', () => {
    const noon = buildEntryAt('2027-01-11T12:00+07:00');
    const midnight = buildEntryAt('2027-01-11T00:00+07:00');
    const beforeMidnight = buildEntryAt('2027-01-10T23:59+07:00');

    expect(groupEntriesByDay([noon, midnight, beforeMidnight], 'Asia/Bangkok')).toEqual([
      { dayStart: Date.parse('2027-01-11T00:00+07:00'), entries: [noon, midnight] },
      { dayStart: Date.parse('2027-01-10T00:00+07:00'), entries: [beforeMidnight] },
    ]);
  });
});
