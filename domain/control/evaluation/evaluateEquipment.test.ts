import fc from 'fast-check';

import { buildSchedule, buildSensorRule } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';

import { isCommandPending } from '../commands/commands';
import { EQUIPMENT_KINDS } from '../equipment/types';
import type { SwitchState } from '../types';
import { createEvaluationInput } from './controlSnapshot';
import { evaluateEquipment } from './evaluateEquipment';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 150 };

const switchStateArbitrary = fc.constantFrom('on', 'off');
const durationArbitrary = fc.option(fc.integer({ min: 1, max: 10 }), { freq: 2 });

const sensorRuleArbitrary = fc
  .record({
    id: fc.constantFrom('first-rule', 'second-rule'),
    operator: fc.constantFrom('gt', 'lt'),
    action: switchStateArbitrary,
    durationMin: durationArbitrary,
    enabled: fc.constantFrom(true, true, false),
    activeHours: fc.constantFrom({}, { activeFrom: '11:00', activeTo: '12:20' }),
  })
  .map(({ activeHours, ...fields }) => buildSensorRule({ ...fields, ...activeHours }));

const scheduleArbitrary = fc
  .record({
    activeFrom: fc.constantFrom('11:00', '12:10'),
    activeTo: fc.constantFrom('12:25', '13:00'),
    cycle: fc.constantFrom(null, { onMin: 3, offMin: 4 }),
  })
  .map(buildSchedule);

const ruleArbitrary = fc.oneof(sensorRuleArbitrary, sensorRuleArbitrary, scheduleArbitrary);

const eventArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('reading'),
      airTempC: fc.constantFrom(null, 25, 31, 33, 40),
      hasRelayStates: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('poll'),
      outcome: fc.constantFrom('done', 'done', 'failed', 'lostResult', 'lostReply'),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('delay'),
      minuteCount: fc.integer({ min: 1, max: 10 }),
    }),
  },
  fc.record({ type: fc.constantFrom('reboot', 'lateResults') }),
  fc.record({
    type: fc.constant('switch'),
    action: switchStateArbitrary,
    durationMin: durationArbitrary,
  }),
  fc.record({ type: fc.constant('mode'), mode: fc.constantFrom('auto', 'auto', 'manual') }),
  fc.record({ type: fc.constant('saveRule'), rule: ruleArbitrary }),
);

const historyArbitrary = fc.record({
  kind: fc.constantFrom(...EQUIPMENT_KINDS),
  rule: ruleArbitrary,
  events: fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Adds the physical relay of a controller that ignores both of a command's timeouts. */
class RelayScenario extends ControlScenario {
  relayState: SwitchState = 'off';
  private readonly executedCommandIndexes: number[] = [];

  applyEvent(event: History['events'][number]) {
    switch (event.type) {
      case 'reading':
        return this.sendReading(
          { airTempC: event.airTempC },
          event.hasRelayStates ? this.relayState : undefined,
        );
      case 'poll':
        return this.executeCommand(event.outcome);
      case 'delay':
        return this.advanceMinutes(event.minuteCount);
      case 'reboot':
        this.relayState = 'off';
        return;
      case 'lateResults':
        return this.executedCommandIndexes.forEach((index) => this.sendResult('done', index));
      case 'switch':
        return this.switchEquipment(event.action, event.action === 'on' ? event.durationMin : null);
      case 'mode':
        return this.setMode(event.mode);
      case 'saveRule':
        return this.saveRule(event.rule);
    }
  }

  /** Runs past every timer and schedule, with a working connection and a failed sensor. */
  runWithFailedSensor(hasRelayStates: boolean) {
    for (let readingIndex = 0; readingIndex < 22; readingIndex += 1) {
      this.advanceMinutes(3);
      this.applyEvent({ type: 'reading', airTempC: null, hasRelayStates });
      this.executeCommand('done');
    }
  }

  getRunningCommand() {
    const commandIndex = this.executedCommandIndexes.at(-1);
    return this.relayState === 'on' && commandIndex !== undefined
      ? this.listCommands()[commandIndex]
      : undefined;
  }

  private executeCommand(outcome: 'done' | 'failed' | 'lostResult' | 'lostReply') {
    const command = this.pollCommand();
    if (command === null || outcome === 'lostReply') return;
    const commandIndex = this.listCommands().length - 1;
    // A controller does not report a command as failed after it has executed it.
    if (outcome === 'failed' && this.executedCommandIndexes.includes(commandIndex)) return;
    if (outcome !== 'failed') {
      this.relayState = command.action;
      this.executedCommandIndexes.push(commandIndex);
    }
    if (outcome !== 'lostResult') this.sendResult(outcome);
  }
}

function replayHistory(
  { kind, rule, events }: History,
  checkStep?: (scenario: RelayScenario, previousCommandCount: number) => void,
) {
  const scenario = new RelayScenario(kind);
  scenario.saveRule(rule);
  for (const event of events) {
    const previousCommandCount = scenario.listCommands().length;
    scenario.applyEvent(event);
    checkStep?.(scenario, previousCommandCount);
  }
  return scenario;
}

function assertForEveryHistory(checkHistory: (history: History) => void) {
  fc.assert(fc.property(historyArbitrary, checkHistory), PROPERTY_OPTIONS);
}

describe('evaluateEquipment over random histories', () => {
  it('has no pending command other than pendingCommandId', () => {
    assertForEveryHistory((history) => {
      replayHistory(history, (scenario) => {
        const pendingIds = scenario
          .listCommands()
          .filter(isCommandPending)
          .map(({ id }) => id);
        expect(pendingIds).toEqual(
          [scenario.equipment.pendingCommandId].filter((id) => id !== null),
        );
      });
    });
  });

  it('issues no rule command in manual mode', () => {
    assertForEveryHistory((history) => {
      replayHistory(history, (scenario, previousCommandCount) => {
        if (scenario.equipment.mode === 'auto') return;
        expect(
          scenario
            .listCommands()
            .slice(previousCommandCount)
            .map(({ source }) => source),
        ).not.toContain('rule');
      });
    });
  });

  it('has no command to issue or expire before dueAt', () => {
    assertForEveryHistory((history) => {
      const scenario = replayHistory(history);
      const now = (scenario.equipment.dueAt ?? scenario.now + 86_400_000) - 1;

      const update = evaluateEquipment(
        createEvaluationInput(scenario.equipment, { ...scenario.getSnapshot(), devices: [], now }),
      );

      expect(update).toMatchObject({ expiredCommand: null, issuedCommand: null });
    });
  });

  it('ends every timed run', () => {
    assertForEveryHistory((history) => {
      const scenario = replayHistory(history);
      // An untimed rule may hold a fan or light on after another rule's timer has ended.
      scenario.deleteRule('first-rule');
      scenario.deleteRule('second-rule');

      scenario.runWithFailedSensor(false);

      expect(scenario.getRunningCommand()?.endsAt ?? null).toBeNull();
    });
  });

  it('leaves a pump with a failed sensor running only in manual mode, without a timer', () => {
    assertForEveryHistory((history) => {
      const scenario = replayHistory({ ...history, kind: 'pump' });

      scenario.runWithFailedSensor(false);

      if (scenario.relayState === 'off') return;
      expect({ mode: scenario.equipment.mode, ...scenario.getRunningCommand() }).toMatchObject({
        mode: 'manual',
        endsAt: null,
      });
    });
  });

  it('brings the stored state and a reported relay into agreement', () => {
    assertForEveryHistory((history) => {
      const scenario = replayHistory(history);

      scenario.runWithFailedSensor(true);

      expect(scenario.equipment).toMatchObject({
        state: scenario.relayState,
        pendingCommandId: null,
      });
    });
  });
});
