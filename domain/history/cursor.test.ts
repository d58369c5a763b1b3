import { MINUTE_MS } from '../time';
import { findPointsAtTime, listCursorPoints } from './cursor';

function buildPoints(minutes: number[]) {
  return minutes.map((minute) => {
    const time = minute * MINUTE_MS;
    return { time, endTime: time + MINUTE_MS, value: 30, count: 1, sum: 30, min: 30, max: 30 };
  });
}

describe('listCursorPoints', () => {
  it('lists each distinct time once, in order', () => {
    const points = listCursorPoints([buildPoints([0, 3, 6]), buildPoints([1, 3])]);

    expect(points.map(({ time }) => time / MINUTE_MS)).toEqual([0, 1, 3, 6]);
  });
});

describe('findPointsAtTime', () => {
  it.each([
    ['raw', 9, 30],
    ['raw', 10, undefined],
    ['hourly', 30, 30],
    ['hourly', 60, undefined],
  ] as const)(
    'for a %s point %d minutes away, gives the value %s',
    (resolution, minute, expectedValue) => {
      const [point] = findPointsAtTime([buildPoints([minute])], 0, resolution);

      expect(point?.value).toBe(expectedValue);
    },
  );
});
