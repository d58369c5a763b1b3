import { buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildDeviceWithFault, buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../time';
import { getMetricCondition } from './metricConditions';

const greenhouse = buildGreenhouse();
const thresholds = [buildThreshold()];

describe('getMetricCondition', () => {
  it('gives a stale value no status, even outside the limits', () => {
    const devices = [buildDevice({ latestReading: buildReading({ airTempC: 40 }) })];

    expect(
      getMetricCondition({ greenhouse, devices, thresholds }, 'airTempC', NOW + 10 * MINUTE_MS),
    ).toEqual({
      metric: 'airTempC',
      kind: 'stale',
      deviceId: 'K7M4X9PA',
      value: 40,
      ageMs: 600_000,
    });
  });

  it('reports the fault of an offline device as stale', () => {
    const devices = [buildDeviceWithFault('airTempC', 'missing')];

    expect(
      getMetricCondition({ greenhouse, devices, thresholds }, 'airTempC', NOW + 10 * MINUTE_MS),
    ).toMatchObject({ kind: 'stale', value: null });
  });

  it('uses the effective limits at the time of the reading', () => {
    const input = {
      greenhouse: buildGreenhouse({ dayHours: { from: '06:00', to: '12:01' } }),
      devices: [buildDevice()],
      thresholds: [buildThreshold({ nightLimits: { min: 15, max: 25 } })],
    };

    expect(getMetricCondition(input, 'airTempC', NOW + 2 * MINUTE_MS)).toMatchObject({
      limits: { min: 18, max: 34 },
    });
  });
});
