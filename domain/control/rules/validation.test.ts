import { buildMoistureRule, buildSchedule } from '@/test/builders/control';

import { validateRule, validateSchedule } from './validation';

describe('validateRule', () => {
  it.each([
    [{ value: 0, hysteresis: 0 }, {}],
    [{ value: -0.001 }, { value: 'valueOutOfRange' }],
    [{ value: 100.001 }, { value: 'valueOutOfRange' }],
    [{ value: NaN }, { value: 'valueOutOfRange' }],
    [{ hysteresis: -1 }, { hysteresis: 'hysteresisOutOfRange' }],
    [{ hysteresis: 101 }, { hysteresis: 'hysteresisOutOfRange' }],
    [{ value: 89.999 }, {}],
    [{ value: 90 }, { hysteresis: 'neverTurnsOff' }],
    [{ value: 90, durationMin: 5 }, {}],
    [{ value: 90, activeFrom: '06:00', activeTo: '07:00' }, {}],
    [{ action: 'off', operator: 'gt', value: 99.999 }, {}],
    [{ action: 'off', operator: 'gt', value: 100 }, { value: 'limitUnreachable' }],
    [{ action: 'off', value: 0, durationMin: 5 }, { value: 'limitUnreachable' }],
    [{ action: 'off', value: 0, activeFrom: '06:00', activeTo: '07:00' }, {}],
    [{ durationMin: 1, cooldownMin: 1440 }, {}],
    [{ durationMin: 0 }, { durationMin: 'durationOutOfRange' }],
    [{ durationMin: 1441 }, { durationMin: 'durationOutOfRange' }],
    [{ durationMin: 2.5 }, { durationMin: 'durationOutOfRange' }],
    [{ durationMin: 5, cooldownMin: 0 }, { cooldownMin: 'durationOutOfRange' }],
    [{ activeFrom: '06:00' }, { activeTo: 'timeRequired' }],
    [{ activeFrom: '24:00', activeTo: '06:00' }, { activeFrom: 'timeRequired' }],
    [{ equipmentId: '' }, { equipmentId: 'equipmentRequired' }],
  ] as const)('for %j returns %j', (overrides, expected) => {
    expect(validateRule(buildMoistureRule(overrides))).toEqual(expected);
  });
});

describe('validateSchedule', () => {
  it.each([
    [{ activeTo: '06:00', cycle: { onMin: 1439, offMin: 1 } }, {}],
    [{ activeTo: '07:00', cycle: { onMin: 59, offMin: 45 } }, {}],
    [{ activeTo: '07:00', cycle: { onMin: 60, offMin: 45 } }, { onMin: 'cycleTooLong' }],
    [{ cycle: { onMin: 0, offMin: 45 } }, { onMin: 'durationOutOfRange' }],
    [{ cycle: { onMin: 15, offMin: 0 } }, { offMin: 'durationOutOfRange' }],
    [{ weekdays: [] }, { weekdays: 'weekdayRequired' }],
    [{ activeFrom: '' }, { activeFrom: 'timeRequired' }],
    [{ equipmentId: '' }, { equipmentId: 'equipmentRequired' }],
  ])('for %j returns %j', (overrides, expected) => {
    expect(validateSchedule(buildSchedule(overrides))).toEqual(expected);
  });
});
