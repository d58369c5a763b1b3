import { buildSchedule, buildSensorRule } from '@/test/builders/control';
import { NOW } from '@/test/builders/organisation';

import { findConflictingRules } from './ruleConflicts';

describe('findConflictingRules', () => {
  const daytimeHeatRule = buildSensorRule({ activeFrom: '06:00', activeTo: '18:00' });

  it.each([
    [{ metric: 'airHumidityPct' }, 1],
    [{ value: 40 }, 1],
    [{ operator: 'lt', value: 33 }, 1],
    [{ operator: 'lt', value: 32 }, 0],
    [{ operator: 'lt', value: 28, sourceDeviceId: 'OTHER234' }, 1],
    [{ activeFrom: '17:59', activeTo: '06:00' }, 1],
    [{ activeFrom: '18:00', activeTo: '06:00' }, 0],
    [{ action: 'on' }, 0],
    [{ enabled: false }, 0],
    [{ equipmentId: 'pump' }, 0],
  ] as const)('for an "off" rule with %j finds %i', (overrides, expectedCount) => {
    const otherRule = buildSensorRule({ id: 'other-rule', action: 'off', ...overrides });

    expect(findConflictingRules(daytimeHeatRule, [otherRule], 'Asia/Bangkok', NOW)).toHaveLength(
      expectedCount,
    );
  });

  it('finds a schedule that an "off" rule can interrupt', () => {
    const schedule = buildSchedule({ weekdays: [7] });

    expect(
      findConflictingRules(buildSensorRule({ action: 'off' }), [schedule], 'Asia/Bangkok', NOW),
    ).toEqual([schedule]);
  });
});
