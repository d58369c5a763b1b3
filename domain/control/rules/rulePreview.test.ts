import { buildEquipment, buildMoistureRule } from '@/test/builders/control';
import { buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../../time';
import type { EquipmentKind } from '../equipment/types';
import { previewRule } from './rulePreview';
import type { SensorRule } from './types';

/** Previews two hours from 12:00, with one of `values` every 3 minutes. */
function previewValues(
  values: (number | null)[],
  overrides: Partial<SensorRule> = {},
  kind: EquipmentKind = 'pump',
) {
  return previewRule({
    settings: buildMoistureRule(overrides),
    equipment: buildEquipment({ kind, mode: 'manual', state: 'on' }),
    readings: values.map((soilMoisturePct, index) =>
      buildReading({ ts: NOW + index * 3 * MINUTE_MS, soilMoisturePct }),
    ),
    timezone: 'Asia/Bangkok',
    range: { startTime: NOW, endTime: NOW + 120 * MINUTE_MS },
  });
}

describe('previewRule', () => {
  it.each([
    ['no readings', [], {}, 0, 0],
    ['hysteresis', [50, 20, 35, 45, 20, 45], {}, 2, 9],
    ['a disabled rule', [20, 45], { enabled: false }, 1, 3],
    ['a timer and its cooldown', [20, 20, 20, 20], { durationMin: 2 }, 2, 4],
    ['the end of active hours', [20, 20, 20], { activeFrom: '11:00', activeTo: '12:04' }, 1, 4],
    ['a sensor fault', [20, null, null, null, null], {}, 1, 9],
    ['an offline source', [20, 20], {}, 1, 12],
  ])(
    'counts the runs and their minutes with %s',
    (_description, values, overrides, runCount, totalMin) => {
      expect(previewValues(values, overrides)).toMatchObject({
        runCount,
        totalRunMs: totalMin * MINUTE_MS,
      });
    },
  );

  it('runs a fan that is never released to the end of the range', () => {
    expect(previewValues([20], {}, 'fan').periods).toEqual([
      { startTime: NOW, endTime: NOW + 120 * MINUTE_MS },
    ]);
  });

  it.each([
    [3, false],
    [4, true],
  ])('with %i starts in an hour has isRapidCycling %s', (startCount, expected) => {
    const values = Array.from({ length: startCount }, () => [20, 45]).flat();

    expect(previewValues(values).isRapidCycling).toBe(expected);
  });

  it('counts three starts per hour when they are 21 minutes apart', () => {
    expect(
      previewValues(Array(40).fill(20), { durationMin: 1, cooldownMin: 20 }).maxStartsPerHour,
    ).toBe(3);
  });
});
