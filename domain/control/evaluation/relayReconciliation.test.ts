import { buildMoistureRule, buildSchedule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../../time';

function startPumpManually(durationMin: number | null = null) {
  const scenario = new ControlScenario('pump');
  scenario.switchEquipment('on', durationMin);
  scenario.confirmCommand();
  return scenario;
}

describe('a relay that is reported off while the state is on', () => {
  it('is restored with its original cause', () => {
    const scenario = startPumpManually();

    scenario.sendReading({}, 'off');

    expect(scenario.equipment.latestCommand).toMatchObject({
      action: 'on',
      cause: { kind: 'restore', originalCause: { kind: 'user' } },
    });
  });

  it('is restored for the rest of a timed run', () => {
    const scenario = startPumpManually(5);
    scenario.advanceMinutes(3);

    scenario.sendReading({}, 'off');

    expect(scenario.pollCommand()).toMatchObject({ action: 'on', durationSeconds: 120 });
  });

  it('is restored for the rest of a scheduled run', () => {
    const scenario = new ControlScenario('led');
    scenario.saveRule(buildSchedule({ activeTo: '12:10' }));
    scenario.confirmCommand();
    scenario.advanceMinutes(3);

    scenario.sendReading({}, 'off');

    expect(scenario.pollCommand()).toMatchObject({ action: 'on', durationSeconds: 420 });
  });

  it('is restored with the offline timeout of its rule', () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule()]);
    scenario.replayReadings('soilMoisturePct', [20]);

    scenario.sendReading({ soilMoisturePct: 35 }, 'off');

    expect(scenario.pollCommand()).toMatchObject({ action: 'on', offlineTimeoutSeconds: 540 });
  });

  it('keeps its timer when a later untimed "on" has failed', () => {
    const scenario = startPumpManually(5);
    scenario.switchEquipment('on');
    scenario.failCommand();

    scenario.sendReading({}, 'off');

    expect(scenario.pollCommand()?.durationSeconds).toBe(300);
  });

  it.each([5 * MINUTE_MS - 2000, 20 * MINUTE_MS])(
    'is not restarted %i ms into a 5-minute run',
    (elapsedMs) => {
      const scenario = startPumpManually(5);
      scenario.now += elapsedMs;

      scenario.sendReading({}, 'off');

      expect(scenario.pollCommand()?.action).toBe('off');
    },
  );

  it('is not restarted after a manual "off" expired', () => {
    const scenario = startPumpManually();
    scenario.switchEquipment('off');
    scenario.advanceMinutes(6);

    scenario.sendReading({}, 'off');

    expect(scenario.listSwitches()).toEqual(['on user', 'off user', 'off relayMismatch']);
  });

  it.each([
    [NOW - 1, ['on user']],
    [NOW, ['on user', 'on restore']],
  ])('in a reading with ts %i gives %j', (ts, expected) => {
    const scenario = startPumpManually();

    scenario.sendReading({ ts }, 'off');

    expect(scenario.listSwitches()).toEqual(expected);
  });
});

describe('a relay that is reported on', () => {
  it('gets no command while the state is on', () => {
    const scenario = startPumpManually();

    scenario.sendReading({}, 'on');

    expect(scenario.listSwitches()).toEqual(['on user']);
  });

  it('is switched off when nothing commanded it on', () => {
    const scenario = new ControlScenario('fan');

    scenario.sendReading({}, 'on');

    expect(scenario.listSwitches()).toEqual(['off relayMismatch']);
  });

  it('gets no second command while one is pending', () => {
    const scenario = new ControlScenario('fan');
    scenario.switchEquipment('on');
    scenario.pollCommand();

    scenario.sendReading({}, 'on');

    expect(scenario.listSwitches()).toEqual(['on user']);
  });

  it('is commanded on when the latest command was a failed manual "on"', () => {
    const scenario = new ControlScenario('fan');
    scenario.switchEquipment('on');
    scenario.failCommand();

    scenario.sendReading({}, 'on');

    expect(scenario.listSwitches()).toEqual(['on user', 'on restore']);
  });
});

describe('the offline timeout of a pump', () => {
  it('is taken into account when the device returns before offline detection has run', () => {
    const scenario = new ControlScenario('pump', [buildMoistureRule()]);
    scenario.replayReadings('soilMoisturePct', [20]);
    scenario.now += 10 * MINUTE_MS;

    scenario.sendReading({ soilMoisturePct: 20 });

    expect(scenario.pollCommand()?.action).toBe('on');
  });
});
