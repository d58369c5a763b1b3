import { buildMoistureRule, buildSchedule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';

import { listPumpsStoppedBySave, wouldAutoModeStopPump } from './pumpWarnings';

describe('wouldAutoModeStopPump', () => {
  it.each([
    ['pump', 50, true],
    ['pump', 20, false],
    ['fan', 50, false],
  ] as const)('for a running %s at %i%% soil moisture is %s', (kind, soilMoisturePct, expected) => {
    const scenario = new ControlScenario(kind, [buildMoistureRule()]);
    scenario.switchEquipment('on');
    scenario.replayReadings('soilMoisturePct', [soilMoisturePct]);

    expect(wouldAutoModeStopPump(scenario.equipment, scenario.getSnapshot())).toBe(expected);
  });
});

describe('listPumpsStoppedBySave', () => {
  it.each([
    ['an edit that still triggers', 'moisture-rule', buildMoistureRule({ value: 25 }), 0],
    ['an edit that no longer triggers', 'moisture-rule', buildMoistureRule({ value: 15 }), 1],
    ['disabling the rule', 'moisture-rule', buildMoistureRule({ enabled: false }), 1],
    ['moving the rule', 'moisture-rule', buildMoistureRule({ equipmentId: 'other-pump' }), 1],
    ['a new schedule', null, buildSchedule({ activeTo: '07:00' }), 0],
  ])('predicts the effect of %s', (_description, ruleId, settings, expectedCount) => {
    const scenario = new ControlScenario('pump', [buildMoistureRule()]);
    scenario.replayReadings('soilMoisturePct', [20]);

    expect(
      listPumpsStoppedBySave([scenario.equipment], scenario.getSnapshot(), ruleId, settings),
    ).toHaveLength(expectedCount);
  });
});
