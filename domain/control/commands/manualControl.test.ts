import { buildMoistureRule, buildSchedule, buildSensorRule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../../time';

function startTimedRule() {
  const scenario = new ControlScenario('fan', [buildSensorRule({ durationMin: 5 })]);
  scenario.replayReadings('airTempC', [33]);
  return scenario;
}

describe('a manual switch', () => {
  it('changes the mode at once, and not the state', () => {
    const scenario = new ControlScenario('fan');

    scenario.switchEquipment('on');

    expect(scenario.equipment).toMatchObject({ mode: 'manual', state: 'off' });
  });

  it('records who switched and when, once it is done', () => {
    const scenario = new ControlScenario('fan');
    scenario.switchEquipment('on');
    scenario.advanceMinutes(1);

    scenario.confirmCommand();

    expect(scenario.equipment).toMatchObject({
      state: 'on',
      stateCause: { kind: 'user', userName: 'Test owner' },
      stateSince: NOW + MINUTE_MS,
    });
  });

  it('is never retried after it expires', () => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on');
    scenario.advanceMinutes(6);

    scenario.sendReading({}, 'off');

    expect(scenario.listSwitches()).toEqual(['on user']);
  });

  it('cancels the timer of a rule once it is done', () => {
    const scenario = startTimedRule();
    scenario.switchEquipment('on');
    scenario.confirmCommand();

    scenario.advanceMinutes(30);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'on user']);
  });

  it.each(['on', 'off'] as const)(
    'to %s that never completes leaves the timer running',
    (action) => {
      const scenario = startTimedRule();
      scenario.switchEquipment(action);

      scenario.advanceMinutes(6);

      expect(scenario.listSwitches().at(-1)).toBe('off timerEnded');
    },
  );
});

describe('a manual timed run', () => {
  it.each([
    [5 * MINUTE_MS - 1, ['on user']],
    [5 * MINUTE_MS, ['on user', 'off timerEnded']],
  ])('after %i ms has issued %j', (elapsedMs, expected) => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on', 5);
    scenario.confirmCommand();

    scenario.advanceTime(elapsedMs);

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it.each([
    [null, 5, NOW + 5 * MINUTE_MS],
    [5, 20, NOW + 20 * MINUTE_MS],
    [5, null, null],
  ])(
    'replaces a run of %s minutes with one of %s',
    (firstDurationMin, secondDurationMin, expected) => {
      const scenario = new ControlScenario('pump');
      scenario.switchEquipment('on', firstDurationMin);
      scenario.confirmCommand();
      scenario.switchEquipment('on', secondDurationMin);

      scenario.confirmCommand();

      expect(scenario.equipment.runEndsAt).toBe(expected);
    },
  );
});

describe('a manual 10-minute run of a pump that a rule has started', () => {
  function requestTimedRun() {
    const scenario = new ControlScenario('pump', [buildMoistureRule()]);
    scenario.replayReadings('soilMoisturePct', [20]);
    scenario.switchEquipment('on', 10);
    return scenario;
  }

  it.each([
    [4 * MINUTE_MS - 1, 'on user'],
    [4 * MINUTE_MS, 'off timerEnded'],
  ])('%i ms after its command has expired has last issued %s', (elapsedMs, expected) => {
    const scenario = requestTimedRun();
    scenario.advanceMinutes(6);
    scenario.sendReading({ soilMoisturePct: 60 });

    scenario.advanceTime(elapsedMs);

    expect(scenario.listSwitches().at(-1)).toBe(expected);
  });

  it('keeps its end when its command fails and the controller reboots', () => {
    const scenario = requestTimedRun();
    scenario.failCommand();
    scenario.advanceMinutes(3);

    scenario.sendReading({}, 'off');

    expect(scenario.pollCommand()).toMatchObject({ action: 'on', durationSeconds: 420 });
  });
});

describe('manual mode', () => {
  it('ignores rules and schedules', () => {
    const scenario = new ControlScenario('fan', [buildSensorRule(), buildSchedule()]);
    scenario.setMode('manual');

    scenario.replayReadings('airTempC', [33, 29]);

    expect(scenario.listSwitches()).toEqual([]);
  });

  it('cancels an "on" of a rule that has not been delivered', () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule()]);
    scenario.sendReading({ soilMoisturePct: 20 });

    scenario.setMode('manual');

    expect(scenario.pollCommand()).toBeNull();
  });

  it('lets the timed run of a rule end', () => {
    const scenario = startTimedRule();
    scenario.setMode('manual');

    scenario.advanceMinutes(4);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off timerEnded']);
  });
});

describe('a return to auto mode', () => {
  it.each([
    ['pump', ['on user', 'off noActiveRule']],
    ['fan', ['on user']],
  ] as const)('without a rule gives a running %s %j', (kind, expected) => {
    const scenario = new ControlScenario(kind);
    scenario.switchEquipment('on');
    scenario.confirmCommand();

    scenario.setMode('auto');

    expect(scenario.listSwitches()).toEqual(expected);
  });

  it('follows a rule that triggered during manual mode', () => {
    const scenario = new ControlScenario('fan', [buildSensorRule()]);
    scenario.setMode('manual');
    scenario.replayReadings('airTempC', [33, 31]);

    scenario.setMode('auto');

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('gives a timed rule its whole duration', () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule({ durationMin: 5 })]);
    scenario.setMode('manual');
    scenario.replayReadings('soilMoisturePct', [20, 20, 20]);

    scenario.setMode('auto');

    expect(scenario.pollCommand()?.durationSeconds).toBe(300);
  });

  it('sends the offline timeout to a running pump that a rule now holds on', () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule()]);
    scenario.switchEquipment('on');
    scenario.replayReadings('soilMoisturePct', [20]);

    scenario.setMode('auto');

    expect(scenario.pollCommand()).toMatchObject({ action: 'on', offlineTimeoutSeconds: 540 });
  });
});
