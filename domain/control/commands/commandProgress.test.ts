import { buildCommand, buildEquipment } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../../time';
import { getCommandProgress, getToggleState } from './commandProgress';

describe('getCommandProgress', () => {
  it.each([
    ['queued', 6 * MINUTE_MS - 1, 'queued'],
    ['queued', 6 * MINUTE_MS, 'noResponse'],
    ['sent', 6 * MINUTE_MS - 1, 'sent'],
    ['sent', 6 * MINUTE_MS, 'noResponse'],
    ['expired', 6 * MINUTE_MS, 'noResponse'],
    ['failed', 7 * MINUTE_MS, 'failed'],
    ['done', 7 * MINUTE_MS, 'idle'],
  ] as const)('for a %s command after %i ms is %s', (status, elapsedMs, expected) => {
    const equipment = buildEquipment({ latestCommand: buildCommand({ status }) });

    expect(getCommandProgress(equipment, NOW + elapsedMs).status).toBe(expected);
  });

  it('is idle after a cancelled command', () => {
    const equipment = buildEquipment({
      latestCommand: buildCommand({ status: 'expired', isCancelled: true }),
    });

    expect(getCommandProgress(equipment, NOW)).toEqual({ status: 'idle' });
  });

  it('reports an unanswered "on" while the "off" that follows it is pending', () => {
    const scenario = new ControlScenario('pump');
    scenario.switchEquipment('on');
    scenario.pollCommand();

    scenario.advanceMinutes(7);

    expect(getCommandProgress(scenario.equipment, scenario.now)).toMatchObject({
      status: 'noResponse',
      action: 'on',
    });
  });
});

describe('getToggleState', () => {
  it.each([
    [6 * MINUTE_MS - 1, 'on'],
    [6 * MINUTE_MS, 'off'],
  ])('%i ms after an unanswered "on" is %s', (elapsedMs, expected) => {
    expect(getToggleState(buildEquipment({ latestCommand: buildCommand() }), NOW + elapsedMs)).toBe(
      expected,
    );
  });
});
