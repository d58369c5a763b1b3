import { buildMoistureRule, buildSchedule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';

import type { EquipmentKind } from '../equipment/types';

const rule = buildMoistureRule();

function startByRule(kind: EquipmentKind) {
  const scenario = new ControlScenario(kind, [rule]);
  scenario.replayReadings('soilMoisturePct', [20]);
  return scenario;
}

describe('a failed source', () => {
  it.each([
    [[null, null], ['on ruleTriggered']],
    [
      [null, null, null],
      ['on ruleTriggered', 'off sensorFault'],
    ],
  ])('with the readings %j gives a pump %j', (values, expected) => {
    const scenario = startByRule('pump');

    scenario.replayReadings('soilMoisturePct', values);

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it.each([
    [7, ['on ruleTriggered']],
    [8, ['on ruleTriggered', 'off sourceOffline']],
  ])('that sends nothing for %i more minutes gives a pump %j', (minuteCount, expected) => {
    const scenario = startByRule('pump');

    scenario.advanceMinutes(minuteCount);

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it.each(['fan', 'led'] as const)('leaves a %s on', (kind) => {
    const scenario = startByRule(kind);
    scenario.replayReadings('soilMoisturePct', [null, null, null]);

    scenario.advanceMinutes(20);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('stops a pump that the reverse of an "off" rule started', () => {
    const scenario = new ControlScenario('pump', [
      buildMoistureRule({ operator: 'gt', value: 60, action: 'off' }),
    ]);

    scenario.replayReadings('soilMoisturePct', [20, null, null, null]);

    expect(scenario.listSwitches()).toEqual(['on ruleReleased', 'off sensorFault']);
  });

  it('leaves a manually started pump on', () => {
    const scenario = startByRule('pump');
    scenario.switchEquipment('on');
    scenario.replayReadings('soilMoisturePct', [null, null, null]);

    scenario.advanceMinutes(20);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'on user']);
  });

  it('leaves a scheduled pump on', () => {
    const scenario = new ControlScenario('pump', [rule, buildSchedule()]);
    scenario.replayReadings('soilMoisturePct', [20, null, null, null]);

    scenario.advanceMinutes(20);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it.each([20, 50])(
    'stops a pump that a rule started, after reading %i%% in manual mode',
    (value) => {
      const scenario = startByRule('pump');
      scenario.setMode('manual');

      scenario.replayReadings('soilMoisturePct', [value, null, null, null]);

      expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off sensorFault']);
    },
  );

  it.each([
    [35, 'off'],
    [20, 'on'],
  ])('that recovers with %i%% leaves the pump %s', (value, expected) => {
    const scenario = startByRule('pump');

    scenario.replayReadings('soilMoisturePct', [null, null, null, value]);

    expect(scenario.equipment.state).toBe(expected);
  });
});

describe('a change to the rule that holds equipment on', () => {
  it('turns a fan off when the rule is disabled', () => {
    const scenario = startByRule('fan');

    scenario.saveRule({ ...rule, enabled: false });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleDisabled']);
  });

  it('turns a fan off when the rule is deleted', () => {
    const scenario = startByRule('fan');

    scenario.deleteRule(rule.id);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleRemoved']);
  });

  it('supersedes a pending "on" when the rule is deleted', () => {
    const scenario = new ControlScenario('fan', [rule]);
    scenario.sendReading({ soilMoisturePct: 20 });

    scenario.deleteRule(rule.id);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleRemoved']);
  });

  it.each([
    ['pump', ['on ruleTriggered', 'off noActiveRule']],
    ['fan', ['on ruleTriggered']],
  ] as const)('that puts the value inside the band gives a %s %j', (kind, expected) => {
    const scenario = startByRule(kind);

    scenario.saveRule({ ...rule, value: 15 });

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it('issues no command when the edited rule still triggers', () => {
    const scenario = startByRule('pump');

    scenario.saveRule({ ...rule, value: 25 });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });
});
