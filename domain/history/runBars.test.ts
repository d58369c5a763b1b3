import { listRunBars } from './runBars';

describe('listRunBars', () => {
  it('keeps separate runs that are long enough to see', () => {
    const periods = [
      { startTime: 0, endTime: 20 },
      { startTime: 21, endTime: 40 },
    ];

    expect(listRunBars(periods, 10)).toEqual([
      { startTime: 0, endTime: 20, runFraction: 1 },
      { startTime: 21, endTime: 40, runFraction: 1 },
    ]);
  });

  it('widens a short run to the minimum duration', () => {
    expect(listRunBars([{ startTime: 5, endTime: 6 }], 10)).toEqual([
      { startTime: 5, endTime: 15, runFraction: 1 },
    ]);
  });

  it('merges fast cycles into one bar with their run fraction', () => {
    const periods = [
      { startTime: 0, endTime: 1 },
      { startTime: 7, endTime: 8 },
    ];

    expect(listRunBars(periods, 10)).toEqual([{ startTime: 0, endTime: 17, runFraction: 0.25 }]);
  });
});
