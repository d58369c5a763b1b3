import {
  buildMoistureRule,
  buildSchedule,
  buildSensorRule,
  RULE_ID,
} from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';

import { HOUR_MS, MINUTE_MS } from '../../time';

const heatRule = buildSensorRule();
const humidityRule = buildSensorRule({
  id: 'humidity-rule',
  metric: 'airHumidityPct',
  value: 85,
  hysteresis: 5,
});
const humidityOffRule = { ...humidityRule, action: 'off' } as const;

describe('two rules that turn one fan on', () => {
  function startFan() {
    const scenario = new ControlScenario('fan', [heatRule, humidityRule]);
    scenario.replayReadings('airTempC', [33]);
    scenario.sendReading({ airTempC: 33, airHumidityPct: 90 });
    return scenario;
  }

  it('keep it on when only one recovers', () => {
    const scenario = startFan();

    scenario.sendReading({ airTempC: 29, airHumidityPct: 90 });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('name the rule that still holds it on as the cause', () => {
    const scenario = startFan();

    scenario.sendReading({ airTempC: 29, airHumidityPct: 90 });

    expect(scenario.equipment.stateCause).toMatchObject({ ruleId: 'humidity-rule' });
  });

  it('keep it on when the rule that started it is deleted', () => {
    const scenario = startFan();

    scenario.deleteRule(RULE_ID);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('turn it off when both recover', () => {
    const scenario = startFan();

    scenario.sendReading({ airTempC: 29, airHumidityPct: 70 });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleReleased']);
  });

  it('turn it on again when the timer of one stops it while the other holds it on', () => {
    const scenario = new ControlScenario('fan', [{ ...heatRule, durationMin: 3 }, humidityRule]);
    scenario.replayReadings('airTempC', [33]);
    scenario.sendReading({ airTempC: 33, airHumidityPct: 90 });

    scenario.advanceMinutes(2);

    expect(scenario.pollCommand()).toEqual({ id: 'exhaust-fan-2', channel: 1, action: 'on' });
  });
});

describe('a heat "on" rule and a humidity "off" rule', () => {
  it.each([
    [
      '"off" triggers last',
      { airTempC: 33, airHumidityPct: 70 },
      { airTempC: 33, airHumidityPct: 90 },
      'off',
    ],
    [
      '"on" triggers last',
      { airTempC: 29, airHumidityPct: 90 },
      { airTempC: 33, airHumidityPct: 90 },
      'on',
    ],
    [
      'both trigger at once',
      { airTempC: 31, airHumidityPct: 70 },
      { airTempC: 33, airHumidityPct: 90 },
      'off',
    ],
    [
      'only "on" is still triggered',
      { airTempC: 33, airHumidityPct: 90 },
      { airTempC: 31, airHumidityPct: 70 },
      'on',
    ],
    [
      'both are released',
      { airTempC: 33, airHumidityPct: 70 },
      { airTempC: 29, airHumidityPct: 70 },
      'off',
    ],
  ])('determine the action when %s', (_description, firstValues, secondValues, expected) => {
    const scenario = new ControlScenario('fan', [heatRule, humidityOffRule]);
    scenario.sendReading(firstValues);
    scenario.confirmCommand();
    scenario.advanceMinutes(3);

    scenario.sendReading(secondValues);

    expect(scenario.pollCommand()?.action).toBe(expected);
  });
});

describe('a pending command', () => {
  it('is not repeated while it matches the target', () => {
    const scenario = new ControlScenario('fan', [heatRule]);
    scenario.sendReading({ airTempC: 33 });

    scenario.sendReading({ airTempC: 34 });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('is superseded when the target returns to the stored state', () => {
    const scenario = new ControlScenario('fan', [heatRule]);
    scenario.sendReading({ airTempC: 33 });

    scenario.sendReading({ airTempC: 29 });

    expect(scenario.listCommands()).toMatchObject([
      { action: 'on', status: 'expired', isCancelled: true },
      { action: 'off', status: 'queued' },
    ]);
  });
});

describe('a schedule', () => {
  const cycleSchedule = buildSchedule({ cycle: { onMin: 15, offMin: 45 } });

  function startSchedule(schedule = buildSchedule()) {
    const scenario = new ControlScenario('pump');
    scenario.saveRule(schedule);
    scenario.confirmCommand();
    return scenario;
  }

  it('sends the seconds to the end of the run and no offline timeout', () => {
    const scenario = new ControlScenario('pump');

    scenario.saveRule(buildSchedule());

    expect(scenario.pollCommand()).toEqual({
      id: 'exhaust-fan-1',
      channel: 1,
      action: 'on',
      durationSeconds: 21_600,
    });
  });

  it('sends no duration when it is always on', () => {
    const scenario = new ControlScenario('pump');

    scenario.saveRule(buildSchedule({ activeFrom: '00:00', activeTo: '00:00' }));

    expect(scenario.pollCommand()).toEqual({ id: 'exhaust-fan-1', channel: 1, action: 'on' });
  });

  it('cycles without any reading', () => {
    const scenario = startSchedule(cycleSchedule);
    scenario.advanceMinutes(15);
    scenario.confirmCommand();

    scenario.advanceMinutes(45);

    expect(scenario.listSwitches()).toEqual([
      'on ruleTriggered',
      'off ruleReleased',
      'on ruleTriggered',
    ]);
  });

  it('resumes after an outage with only the rest of the current run', () => {
    const scenario = startSchedule(cycleSchedule);
    scenario.advanceMinutes(3 * 60 + 10);

    scenario.sendReading();

    expect(scenario.pollCommand()).toMatchObject({ action: 'on', durationSeconds: 300 });
  });

  it('replays no run that the server missed', () => {
    const scenario = startSchedule(cycleSchedule);

    scenario.advanceTime(3 * HOUR_MS + 30 * MINUTE_MS);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleReleased']);
  });

  it('sends its new end when it is edited during a run', () => {
    const scenario = startSchedule();

    scenario.saveRule(buildSchedule({ activeTo: '13:00' }));

    expect(scenario.pollCommand()).toMatchObject({ action: 'on', durationSeconds: 3600 });
  });

  it.each([
    [10_000, ['on ruleTriggered']],
    [9999, []],
  ])('saved %i ms before its end issues %j', (remainingMs, expected) => {
    const scenario = new ControlScenario('pump');
    scenario.advanceTime(6 * HOUR_MS - remainingMs);

    scenario.saveRule(buildSchedule());

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it('is overridden by an "off" rule that triggers during its run', () => {
    const scenario = startSchedule();
    scenario.saveRule(buildMoistureRule({ operator: 'gt', value: 80, action: 'off' }));
    scenario.advanceMinutes(1);

    scenario.sendReading({ soilMoisturePct: 90 });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleTriggered']);
  });

  it('keeps a released "off" rule from starting the equipment between runs', () => {
    const scenario = startSchedule(buildSchedule({ activeFrom: '06:00', activeTo: '07:00' }));

    scenario.saveRule(buildMoistureRule({ operator: 'gt', value: 80, action: 'off' }));

    expect(scenario.listSwitches()).toEqual([]);
  });

  it('removes the offline timeout from a pump that a sensor rule started', () => {
    const scenario = new ControlScenario('pump', [
      buildMoistureRule(),
      buildSchedule({ activeFrom: '12:02', activeTo: '12:12' }),
    ]);
    scenario.replayReadings('soilMoisturePct', [20]);

    scenario.advanceMinutes(1);

    expect(scenario.pollCommand()).toEqual({
      id: 'exhaust-fan-2',
      channel: 1,
      action: 'on',
      durationSeconds: 600,
    });
  });
});
