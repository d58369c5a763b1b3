import { buildGreenhouse, NOW } from '@/test/builders/organisation';

import { createExportRequest } from './exportRequest';

const ONE_DAY = { kind: 'custom', startDate: '2027-01-09', endDate: '2027-01-09' } as const;

function createRequest(name: string) {
  return createExportRequest(
    { greenhouse: buildGreenhouse({ name }), selection: ONE_DAY, metrics: ['soilPh'] },
    NOW,
  );
}

describe('createExportRequest', () => {
  it("covers whole days in the greenhouse's time zone", () => {
    expect(createRequest('Melon House').input).toEqual({
      greenhouseId: 'melon-house',
      startTime: '2027-01-08T17:00:00.000Z',
      endTime: '2027-01-09T17:00:00.000Z',
      metrics: ['soilPh'],
    });
  });

  it.each([
    ['โรงเรือนผักน้ำ 2', 'โรงเรือนผักน้ำ-2_2027-01-09.csv'],
    ['../A, "B": 50%?', 'A-B-50_2027-01-09.csv'],
    ['🌶️', 'Tonkla_2027-01-09.csv'],
  ])('names the file of %s %s', (name, expectedFileName) => {
    expect(createRequest(name).fileName).toBe(expectedFileName);
  });

  it('keeps the longest name within the 255 bytes of a file name', () => {
    expect(Buffer.byteLength(createRequest('𠀀'.repeat(60)).fileName)).toBe(235);
  });
});
