import { buildSchedule, buildSensorRule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { NOW } from '@/test/builders/organisation';

import { HOUR_MS, MINUTE_MS } from '../../time';
import { getRuleStatus, type RuleStatus } from './ruleStatus';
import type { Rule } from './types';

it.each<[RuleStatus, Rule, (number | null)[]]>([
  [{ kind: 'disabled' }, buildSensorRule({ enabled: false }), [33]],
  [{ kind: 'noSource' }, buildSensorRule({ defaultSource: null }), [33]],
  [{ kind: 'sensorFault' }, buildSensorRule(), [33, null, null, null]],
  [{ kind: 'outsideHours' }, buildSensorRule({ activeFrom: '18:00', activeTo: '06:00' }), [33]],
  [{ kind: 'triggered', time: NOW }, buildSensorRule(), [33, 31]],
  [
    { kind: 'cooldown', time: NOW + 11 * MINUTE_MS },
    buildSensorRule({ durationMin: 10 }),
    [33, 29],
  ],
  [{ kind: 'monitoring', metric: 'airTempC', value: 29 }, buildSensorRule(), [33, 29]],
  [{ kind: 'nextSwitch', action: 'off', time: NOW + 6 * HOUR_MS }, buildSchedule(), []],
  [{ kind: 'alwaysOn' }, buildSchedule({ activeTo: '06:00' }), []],
])('gives %j', (expected, rule, temperatures) => {
  const scenario = new ControlScenario('fan', [rule]);
  scenario.replayReadings('airTempC', temperatures);

  expect(getRuleStatus(rule, scenario.equipment, scenario.getSnapshot())).toEqual(expected);
});

it('gives manualMode for a triggered rule whose equipment is in manual mode', () => {
  const rule = buildSensorRule();
  const scenario = new ControlScenario('fan', [rule]);
  scenario.replayReadings('airTempC', [33]);
  scenario.setMode('manual');

  expect(getRuleStatus(rule, scenario.equipment, scenario.getSnapshot())).toEqual({
    kind: 'manualMode',
  });
});

it('gives sourceOffline after 9 minutes without a reading', () => {
  const rule = buildSensorRule();
  const scenario = new ControlScenario('fan', [rule]);
  scenario.advanceMinutes(9);

  expect(getRuleStatus(rule, scenario.equipment, scenario.getSnapshot())).toEqual({
    kind: 'sourceOffline',
  });
});
