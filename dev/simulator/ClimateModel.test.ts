import fc from 'fast-check';

import { EQUIPMENT_KINDS, type EquipmentKind } from '@/domain/control/equipment/types';
import { METRICS, SENSOR_METRIC_KEYS } from '@/domain/metrics';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { ClimateModel, DEFAULT_CLIMATE_PROFILE } from './ClimateModel';

const NOON = Date.parse('2027-01-09T12:00:00+07:00');
const MIDNIGHT = Date.parse('2027-01-09T00:00:00+07:00');

function runForTenMinutes(startTime: number, runningKinds: EquipmentKind[]) {
  const climate = new ClimateModel(DEFAULT_CLIMATE_PROFILE, startTime);
  climate.advanceTo(startTime + 10 * MINUTE_MS, runningKinds);
  return climate.getValues();
}

describe('ClimateModel', () => {
  it('cools the air while the fan runs', () => {
    expect(runForTenMinutes(NOON, ['fan']).airTempC).toBeLessThan(
      runForTenMinutes(NOON, []).airTempC - 0.5,
    );
  });

  it('wets the soil while the pump runs', () => {
    expect(runForTenMinutes(NOON, ['pump']).soilMoisturePct).toBeGreaterThan(
      runForTenMinutes(NOON, []).soilMoisturePct + 10,
    );
  });

  it.each<[EquipmentKind[], number]>([
    [[], 0],
    [['led'], 7500],
  ])('with %j running has %i lux at midnight', (runningKinds, expectedLux) => {
    expect(runForTenMinutes(MIDNIGHT, runningKinds).lightLux).toBe(expectedLux);
  });

  it('keeps every metric inside its valid range', () => {
    const timeArbitrary = fc.integer({ min: NOON, max: NOON + 3650 * DAY_MS });
    fc.assert(
      fc.property(timeArbitrary, fc.subarray([...EQUIPMENT_KINDS]), (time, runningKinds) => {
        const values = runForTenMinutes(time, runningKinds);
        for (const metric of SENSOR_METRIC_KEYS) {
          expect(values[metric]).toBeGreaterThanOrEqual(METRICS[metric].min);
          expect(values[metric]).toBeLessThanOrEqual(METRICS[metric].max);
        }
      }),
      { seed: 1 },
    );
  });
});
