import { buildCommand, buildSensorRule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { buildDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../../time';
import { isEquipmentFault, isNewResult } from './commandResults';

function triggerHeatRule() {
  const scenario = new ControlScenario('fan', [buildSensorRule()]);
  scenario.sendReading({ airTempC: 33 });
  return scenario;
}

describe('a command without a result', () => {
  it.each([
    [6 * MINUTE_MS - 1, 'queued'],
    [6 * MINUTE_MS, 'expired'],
  ])('after %i ms is %s', (elapsedMs, expected) => {
    const scenario = triggerHeatRule();

    scenario.advanceTime(elapsedMs);

    expect(scenario.equipment.latestCommand?.status).toBe(expected);
  });

  it('expires 6 minutes after its creation, not after its delivery', () => {
    const scenario = triggerHeatRule();
    scenario.advanceMinutes(5);
    scenario.pollCommand();

    scenario.advanceMinutes(1);

    expect(scenario.equipment.latestCommand?.status).toBe('expired');
  });

  it.each([
    [null, 6],
    [2, 2],
  ])(
    'is followed by "off" if it was a delivered "on" with durationMin %s',
    (durationMin, minuteCount) => {
      const scenario = new ControlScenario('pump');
      scenario.switchEquipment('on', durationMin);
      scenario.pollCommand();

      scenario.advanceMinutes(minuteCount);

      expect(scenario.listSwitches()).toEqual(['on user', 'off unconfirmedStart']);
    },
  );

  it('is not followed by "off" while a rule needs the equipment on', () => {
    const scenario = triggerHeatRule();
    scenario.pollCommand();

    scenario.advanceMinutes(30);

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('is followed by "off" when the rule is released later', () => {
    const scenario = triggerHeatRule();
    scenario.pollCommand();
    scenario.advanceMinutes(6);

    scenario.sendReading({ airTempC: 29 });

    expect(scenario.listSwitches()).toEqual(['on ruleTriggered', 'off ruleReleased']);
  });

  it('is followed by "on" if it was a delivered "off" and the rule triggers again', () => {
    const scenario = triggerHeatRule();
    scenario.confirmCommand();
    scenario.sendReading({ airTempC: 29 });
    scenario.pollCommand();
    scenario.advanceMinutes(6);

    scenario.sendReading({ airTempC: 33 });

    expect(scenario.pollCommand()?.action).toBe('on');
  });
});

describe('a failed automatic "off"', () => {
  function failRelease() {
    const scenario = triggerHeatRule();
    scenario.confirmCommand();
    scenario.sendReading({ airTempC: 29 });
    scenario.failCommand();
    return scenario;
  }

  it('leaves the state on', () => {
    expect(failRelease().equipment.state).toBe('on');
  });

  it('is not repeated without a fresh reading', () => {
    const scenario = failRelease();

    scenario.advanceMinutes(30);

    expect(scenario.listCommands()).toHaveLength(2);
  });

  it.each([29, 31, null])('is repeated as a retry on a reading of %s', (airTempC) => {
    const scenario = failRelease();
    scenario.advanceMinutes(3);

    scenario.sendReading({ airTempC });

    expect(scenario.listCommands().slice(2)).toMatchObject([{ action: 'off', isRetry: true }]);
  });

  it('is followed by a first attempt after the rule triggers and releases again', () => {
    const scenario = failRelease();

    scenario.replayReadings('airTempC', [33, 29]);

    expect(scenario.listCommands().slice(2)).toMatchObject([{ action: 'off', isRetry: false }]);
  });
});

describe('a late "done"', () => {
  it('updates the state as of the delivery', () => {
    const scenario = triggerHeatRule();
    scenario.advanceMinutes(1);
    scenario.pollCommand();
    scenario.advanceMinutes(20);

    scenario.sendResult('done');

    expect(scenario.equipment).toMatchObject({ state: 'on', stateSince: NOW + MINUTE_MS });
  });

  it('leaves a newer command pending', () => {
    const scenario = triggerHeatRule();
    scenario.pollCommand();
    scenario.switchEquipment('off');

    scenario.sendResult('done', 0);

    expect(scenario.equipment).toMatchObject({ state: 'on', pendingCommandId: 'exhaust-fan-2' });
  });

  it('does not change the state after a newer command is done', () => {
    const scenario = triggerHeatRule();
    scenario.pollCommand();
    scenario.switchEquipment('off');
    scenario.confirmCommand();

    scenario.sendResult('done', 0);

    expect(scenario.equipment.state).toBe('off');
  });
});

describe('isNewResult', () => {
  it.each([
    ['sent', 'done', true],
    ['expired', 'failed', true],
    ['failed', 'done', true],
    ['failed', 'failed', false],
    ['done', 'done', false],
    ['done', 'failed', false],
  ] as const)('for a %s command and the result %s is %s', (status, result, expected) => {
    expect(isNewResult(buildCommand({ status }), result)).toBe(expected);
  });
});

describe('isEquipmentFault', () => {
  it.each([
    ['rule', 'on', 'failed', 'online', true],
    ['system', 'off', 'expired', 'online', true],
    ['rule', 'off', 'expired', 'offline', false],
    ['rule', 'off', 'done', 'online', false],
    ['user', 'off', 'failed', 'online', true],
    ['user', 'off', 'expired', 'offline', true],
    ['user', 'on', 'expired', 'online', false],
  ] as const)(
    'for a %s "%s" that is %s on an %s device is %s',
    (source, action, status, deviceStatus, expected) => {
      const command = buildCommand({ source, action, status });

      expect(isEquipmentFault(command, buildDevice({ status: deviceStatus }), NOW)).toBe(expected);
    },
  );

  it('is false for a superseded command', () => {
    const command = buildCommand({ source: 'rule', status: 'expired', isCancelled: true });

    expect(isEquipmentFault(command, buildDevice(), NOW)).toBe(false);
  });
});
