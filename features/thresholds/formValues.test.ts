import fc from 'fast-check';

import { DEFAULT_DAY_HOURS } from '@/domain/greenhouses/types';
import { METRIC_KEYS, METRICS } from '@/domain/metrics';
import { buildThreshold } from '@/test/builders/alerts';

import {
  createFormValues,
  formatThreshold,
  getChanges,
  mergeFormValues,
  parseThreshold,
} from './formValues';

const storedValues = createFormValues([buildThreshold()], DEFAULT_DAY_HOURS);

function editAirTemp(fields: object) {
  return { ...storedValues, airTempC: { ...storedValues.airTempC, ...fields } };
}

describe('parseThreshold', () => {
  const thresholdArbitrary = fc.constantFrom(...METRIC_KEYS).chain((metric) => {
    const { min, max } = METRICS[metric];
    const limit = fc.option(
      fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000),
    );
    return fc.record({
      metric: fc.constant(metric),
      min: limit,
      max: limit,
      enabled: fc.boolean(),
      nightLimits: fc.option(fc.record({ min: limit, max: limit })),
      delayMin: fc.option(fc.integer({ min: 1, max: 720 })),
    });
  });

  it('reverses formatThreshold', () => {
    fc.assert(
      fc.property(thresholdArbitrary, (threshold) => {
        expect(parseThreshold(threshold.metric, formatThreshold(threshold))).toEqual(threshold);
      }),
      { seed: 1 },
    );
  });
});

describe('getChanges', () => {
  it.each(['34.0', ' 34 ', '๓๔'])('treats %j as the stored 34', (max) => {
    expect(getChanges(editAirTemp({ max }), storedValues)).toEqual({ thresholds: [] });
  });

  it('reports a cleared field as null', () => {
    expect(getChanges(editAirTemp({ min: '' }), storedValues).thresholds).toMatchObject([
      { metric: 'airTempC', min: null, max: 34 },
    ]);
  });

  it('reports changed day hours', () => {
    const dayHours = { from: '07:00', to: '18:00' };

    expect(getChanges({ ...storedValues, dayHours }, storedValues)).toEqual({
      thresholds: [],
      dayHours,
    });
  });
});

describe('mergeFormValues', () => {
  it('takes the latest value of a field that was not edited', () => {
    const merged = mergeFormValues(
      editAirTemp({ max: '36' }),
      storedValues,
      editAirTemp({ min: '15' }),
    );

    expect(merged.airTempC).toMatchObject({ min: '15', max: '36' });
  });

  it('keeps the edit of a field that both sides changed', () => {
    const merged = mergeFormValues(
      editAirTemp({ max: '36' }),
      storedValues,
      editAirTemp({ max: '30' }),
    );

    expect(merged.airTempC.max).toBe('36');
  });
});
