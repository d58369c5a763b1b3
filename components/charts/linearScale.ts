export type Interval = [start: number, end: number];
export type Scale = (input: number) => number;

/** Maps `domain`, whose ends must differ, onto `range`. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const slope = (range[1] - range[0]) / (domain[1] - domain[0]);
  return (input) => range[0] + (input - domain[0]) * slope;
}
