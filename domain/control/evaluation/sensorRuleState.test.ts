import { buildMoistureRule, buildSensorRule, RULE_ID } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { NOW } from '@/test/builders/organisation';

import { HOUR_MS, MINUTE_MS } from '../../time';

describe('the state of a sensor rule', () => {
  it.each([
    ['gt', [32], 'idle'],
    ['gt', [32.001], 'triggered'],
    ['gt', [33, 30], 'triggered'],
    ['gt', [33, 29.999], 'released'],
    ['gt', [29], 'released'],
    ['gt', [29, 32], 'released'],
    ['gt', [33, null], 'triggered'],
    ['lt', [32], 'idle'],
    ['lt', [31.999], 'triggered'],
    ['lt', [31, 34], 'triggered'],
    ['lt', [31, 34.001], 'released'],
    ['lt', [null], 'idle'],
    ['lt', [35, null], 'released'],
  ] as const)('with %s 32 and hysteresis 2, after %j, is %s', (operator, values, expected) => {
    const scenario = new ControlScenario('fan', [buildSensorRule({ operator })]);

    scenario.replayReadings('airTempC', [...values]);

    expect(scenario.equipment.ruleStates[RULE_ID]?.status).toBe(expected);
  });

  it('compares the release value at three decimals', () => {
    const rule = buildSensorRule({ metric: 'soilEcMsCm', value: 0.8, hysteresis: 0.1 });
    const scenario = new ControlScenario('pump', [rule]);

    scenario.replayReadings('soilEcMsCm', [0.9, 0.7]);

    expect(scenario.equipment.state).toBe('on');
  });

  it('follows a derived metric', () => {
    const scenario = new ControlScenario('fan', [
      buildSensorRule({ metric: 'vpdKpa', value: 1.2, hysteresis: 0.2 }),
    ]);

    scenario.sendReading({ airTempC: 30, airHumidityPct: 70 });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });
});

describe('a timed rule', () => {
  const timedRule = buildMoistureRule({ durationMin: 5 });

  it.each([
    [5 * MINUTE_MS - 1, ['on ruleTriggered']],
    [5 * MINUTE_MS, ['on ruleTriggered', 'off ruleTimerEnded']],
  ])('after %i ms has issued %j', (elapsedMs, expected) => {
    const scenario = new ControlScenario('pump', [timedRule]);
    scenario.sendReading({ soilMoisturePct: 20 });
    scenario.confirmCommand();

    scenario.advanceTime(elapsedMs);

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it('is not extended by readings', () => {
    const scenario = new ControlScenario('pump', [timedRule]);

    scenario.replayReadings('soilMoisturePct', [20, 19, 18, 17, 16]);

    expect(scenario.equipment).toMatchObject({ state: 'off', stateSince: NOW + 5 * MINUTE_MS });
  });

  it('is released early by hysteresis', () => {
    const scenario = new ControlScenario('pump', [timedRule]);

    scenario.replayReadings('soilMoisturePct', [20, 41]);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleReleased']);
  });

  it.each([
    [null, 5 * MINUTE_MS - 1, 'off'],
    [null, 5 * MINUTE_MS, 'on'],
    [2, 2 * MINUTE_MS - 1, 'off'],
    [2, 2 * MINUTE_MS, 'on'],
  ])(
    'with cooldownMin %s, %i ms after its run, commands %s',
    (cooldownMin, elapsedMs, expected) => {
      const scenario = new ControlScenario('pump', [{ ...timedRule, cooldownMin }]);
      scenario.replayReadings('soilMoisturePct', [20, 20, 20, 20, 20]);
      scenario.advanceTime(elapsedMs);

      scenario.sendReading({ soilMoisturePct: 20 });

      expect(scenario.equipment.latestCommand?.action).toBe(expected);
    },
  );

  it('needs a new reading to trigger again', () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule({ durationMin: 1 })]);
    scenario.replayReadings('soilMoisturePct', [20]);

    scenario.advanceMinutes(7);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleTimerEnded']);
  });

  it('runs in full when the controller polls later than durationMin', () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule({ durationMin: 2 })]);
    scenario.sendReading({ soilMoisturePct: 20 });
    scenario.advanceMinutes(3);

    scenario.confirmCommand();

    expect(scenario.equipment).toMatchObject({
      pendingCommandId: null,
      runEndsAt: NOW + 5 * MINUTE_MS,
    });
  });

  it('is not extended by a retry', () => {
    const scenario = new ControlScenario('pump', [timedRule]);
    scenario.sendReading({ soilMoisturePct: 20 });
    scenario.failCommand();
    scenario.advanceMinutes(3);

    scenario.sendReading({ soilMoisturePct: 20 });

    expect(scenario.pollCommand()?.durationSeconds).toBe(120);
  });
});

describe('an "off" rule', () => {
  const timedOffRule = buildSensorRule({ action: 'off', durationMin: 2 });

  it('starts the equipment when it is released', () => {
    const scenario = new ControlScenario('led', [buildSensorRule({ action: 'off' })]);

    scenario.sendReading({ airTempC: 29 });

    expect(scenario.listSwitches()).toEqual(['on ruleReleased']);
  });

  it('turns back on, by its timer, equipment that it turned off', () => {
    const scenario = new ControlScenario('led', [timedOffRule]);

    scenario.replayReadings('airTempC', [29, 33, 33]);

    expect(scenario.listSwitches()).toEqual([
      'on ruleReleased',
      'off ruleTriggered',
      'on ruleTimerEnded',
    ]);
  });

  it('does not turn on, by its timer, equipment that was already off', () => {
    const scenario = new ControlScenario('led', [timedOffRule]);

    scenario.replayReadings('airTempC', [33, 33, 33]);

    expect(scenario.listSwitches()).toEqual([]);
  });
});

describe('active hours of 18:00 to 06:00', () => {
  const nightRule = buildSensorRule({ activeFrom: '18:00', activeTo: '06:00' });

  it.each([
    ['17:59:59.999', 6 * HOUR_MS - 1, []],
    ['18:00', 6 * HOUR_MS, ['on ruleTriggered']],
  ])('decide whether a reading at %s triggers the rule', (_time, elapsedMs, expected) => {
    const scenario = new ControlScenario('fan', [nightRule]);
    scenario.advanceTime(elapsedMs);

    scenario.sendReading({ airTempC: 33 });

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it('hold the equipment on across midnight', () => {
    const scenario = new ControlScenario('fan', [nightRule]);
    scenario.advanceTime(12 * HOUR_MS - 2 * MINUTE_MS);

    scenario.replayReadings('airTempC', [33, 31, 31, 31]);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('turn the equipment off at 06:00', () => {
    const scenario = new ControlScenario('fan', [nightRule]);
    scenario.advanceTime(17 * HOUR_MS);
    scenario.replayReadings('airTempC', [33]);

    scenario.advanceMinutes(60);

    expect(scenario.equipment.latestCommand).toMatchObject({
      action: 'off',
      cause: { kind: 'activeHoursEnded' },
      createdAt: Date.parse('2027-01-12T06:00:00+07:00'),
    });
  });
});
