import { getGaugeLayout } from './gaugeLayout';

describe('getGaugeLayout', () => {
  it.each([
    [
      { min: 18, max: 34 },
      { start: 0.2, end: 0.8 },
    ],
    [
      { min: 18, max: null },
      { start: 0.2, end: 1 },
    ],
    [
      { min: null, max: 34 },
      { start: 0, end: 0.8 },
    ],
    [{ min: null, max: null }, null],
    [{ min: 34, max: 34 }, null],
  ])('gives the limits %j the band %j', (limits, expected) => {
    expect(getGaugeLayout(limits, 25).band).toEqual(expected);
  });

  it.each([
    [{ min: 20, max: 30 }, 20, 0.2],
    [{ min: 20, max: 30 }, 25, 0.5],
    [{ min: 20, max: 30 }, 70, 1],
    [{ min: 20, max: 30 }, -20, 0],
    [{ min: 0, max: null }, 0, 0.2],
    [{ min: null, max: -10 }, -20, 0.5],
  ])('with the limits %j puts %d at %d', (limits, value, expected) => {
    expect(getGaugeLayout(limits, value).valuePosition).toBeCloseTo(expected);
  });
});
