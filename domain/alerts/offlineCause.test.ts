import { buildDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../time';
import { getOfflineCause } from './offlineCause';

describe('getOfflineCause', () => {
  it.each([
    [null, false],
    ['unset', false],
    ['behind', true],
    ['ahead', true],
  ] as const)('with clockWarning %s sets isClockWrong to %s', (clockWarning, expected) => {
    expect(getOfflineCause(buildDevice({ clockWarning })).isClockWrong).toBe(expected);
  });

  it.each([
    [6 * MINUTE_MS - 1, false],
    [6 * MINUTE_MS, true],
  ])('with an old reading %d ms after the last fresh one sets it to %s', (elapsedMs, expected) => {
    const device = buildDevice({ lastSeenAt: NOW + elapsedMs });

    expect(getOfflineCause(device).isClockWrong).toBe(expected);
  });
});
