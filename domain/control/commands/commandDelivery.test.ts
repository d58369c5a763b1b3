import { buildCommand, buildMoistureRule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../../time';
import { getPollIntervalSeconds, isCommandDeliverable } from './commandDelivery';

describe('getPollIntervalSeconds', () => {
  it.each([
    [['fan'], null, 10],
    [['fan'], NOW + 1, 1],
    [['fan'], NOW, 10],
    [[], null, 180],
    [[], NOW + 1, 180],
  ])(
    'with equipmentIds %j and fastPollingUntil %s is %i',
    (equipmentIds, fastPollingUntil, expected) => {
      expect(getPollIntervalSeconds({ equipmentIds, fastPollingUntil }, NOW)).toBe(expected);
    },
  );
});

describe('isCommandDeliverable', () => {
  it.each([
    ['queued', 6 * MINUTE_MS - 1, true],
    ['queued', 6 * MINUTE_MS, false],
    ['sent', 6 * MINUTE_MS - 1, true],
    ['sent', 6 * MINUTE_MS, false],
    ['done', 0, false],
    ['failed', 0, false],
    ['expired', 0, false],
  ] as const)('for a %s command after %i ms is %s', (status, elapsedMs, expected) => {
    expect(isCommandDeliverable(buildCommand({ status }), NOW + elapsedMs)).toBe(expected);
  });

  it.each([
    [NOW + 1, true],
    [NOW, false],
  ])('for a delivered run that ends at %i is %s', (endsAt, expected) => {
    expect(
      isCommandDeliverable(buildCommand({ status: 'sent', durationMin: 1, endsAt }), NOW),
    ).toBe(expected);
  });
});

describe('a delivered command', () => {
  it('carries the whole duration at its first delivery', () => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on', 5);
    scenario.advanceMinutes(2);

    expect(scenario.pollCommand()).toEqual({
      id: 'exhaust-fan-1',
      channel: 1,
      action: 'on',
      durationSeconds: 300,
    });
  });

  it('carries the remaining seconds at a redelivery', () => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on', 5);
    scenario.pollCommand();
    scenario.advanceMinutes(2);

    expect(scenario.pollCommand()?.durationSeconds).toBe(180);
  });

  it.each([
    ['pump', 'on', 20, 540],
    ['pump', 'off', 50, 540],
    ['fan', 'on', 20, undefined],
  ] as const)(
    'for a %s with an "%s" rule at %i%% has offlineTimeoutSeconds %s',
    (kind, action, soilMoisturePct, expected) => {
      const scenario = new ControlScenario(kind, [buildMoistureRule({ action })]);

      scenario.sendReading({ soilMoisturePct });

      expect(scenario.pollCommand()).toEqual({
        id: 'exhaust-fan-1',
        channel: 1,
        action: 'on',
        offlineTimeoutSeconds: expected,
      });
    },
  );
});
