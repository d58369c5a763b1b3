import { buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

import type { Device } from '../devices/types';
import type { Reading } from '../readings/types';
import { MINUTE_MS } from '../time';
import { evaluateAlerts } from './evaluateAlerts';
import type { Threshold } from './types';

function evaluateReading(
  reading: Partial<Reading>,
  overrides: { threshold?: Partial<Threshold>; device?: Partial<Device> } = {},
) {
  const input = {
    greenhouse: buildGreenhouse(),
    thresholds: [buildThreshold(overrides.threshold)],
    device: buildDevice(overrides.device),
  };
  return evaluateAlerts(input, buildReading(reading));
}

describe('a threshold of 18 to 34 °C', () => {
  it.each([
    [17.999, [{ kind: 'threshold', metric: 'airTempC', bound: 'low', value: 17.999, limit: 18 }]],
    [18, []],
    [34, []],
    [34.001, [{ kind: 'threshold', metric: 'airTempC', bound: 'high', value: 34.001, limit: 34 }]],
    [null, []],
  ])('at %s opens %j', (airTempC, expected) => {
    expect(evaluateReading({ airTempC }).causesToOpen).toEqual(expected);
  });

  it('opens nothing while it is disabled', () => {
    const changes = evaluateReading({ airTempC: 40 }, { threshold: { enabled: false } });

    expect(changes.causesToOpen).toEqual([]);
  });

  it('uses the night limits at the time of the reading', () => {
    const changes = evaluateReading(
      { ts: Date.parse('2027-01-11T18:00+07:00'), airTempC: 30 },
      { threshold: { nightLimits: { min: 15, max: 28 } } },
    );

    expect(changes.causesToOpen).toMatchObject([{ bound: 'high', limit: 28 }]);
  });
});

describe('a threshold on VPD', () => {
  const threshold = { metric: 'vpdKpa', min: 0.4, max: 1.2 } as const;

  it('opens an alert for the derived value', () => {
    const changes = evaluateReading({ airTempC: 30, airHumidityPct: 70 }, { threshold });

    expect(changes.causesToOpen).toMatchObject([{ metric: 'vpdKpa', bound: 'high', value: 1.273 }]);
  });

  it('opens nothing when an input is null', () => {
    expect(evaluateReading({ airHumidityPct: null }, { threshold }).causesToOpen).toEqual([]);
  });
});

describe('an unresolved high alert', () => {
  const device = { unresolvedAlertIds: { high_airTempC: 'alert' } };

  it('prevents a second high alert', () => {
    expect(evaluateReading({ airTempC: 40 }, { device }).causesToOpen).toEqual([]);
  });

  it.each([
    [34, ['high_airTempC']],
    [34.001, []],
    [null, []],
  ])('at %s resolves %j', (airTempC, expected) => {
    expect(evaluateReading({ airTempC }, { device }).keysToResolve).toEqual(expected);
  });

  it('is replaced by a low alert in one step', () => {
    expect(evaluateReading({ airTempC: 10 }, { device })).toMatchObject({
      keysToResolve: ['high_airTempC'],
      causesToOpen: [{ bound: 'low' }],
    });
  });

  it.each([{ enabled: false }, { max: null }])('resolves on %j without a value', (threshold) => {
    const changes = evaluateReading({ airTempC: null }, { device, threshold });

    expect(changes.keysToResolve).toEqual(['high_airTempC']);
  });
});

describe('a delay of 10 minutes', () => {
  const threshold = { delayMin: 10 };
  const violations = { airTempC: { bound: 'high', startedAt: NOW } } as const;
  const overrides = { threshold, device: { violations } };
  const ts = NOW + 10 * MINUTE_MS;

  it('starts at the first reading outside the limits', () => {
    expect(evaluateReading({ airTempC: 40 }, { threshold })).toEqual({
      causesToOpen: [],
      keysToResolve: [],
      violations,
    });
  });

  it.each([
    [10 * MINUTE_MS - 1, 0],
    [10 * MINUTE_MS, 1],
  ])('after %d ms outside opens %d alerts', (elapsedMs, expected) => {
    const changes = evaluateReading({ ts: NOW + elapsedMs, airTempC: 40 }, overrides);

    expect(changes.causesToOpen).toHaveLength(expected);
  });

  it('is cancelled by a value inside the limits', () => {
    expect(evaluateReading({ ts, airTempC: 30 }, overrides).violations).toEqual({});
  });

  it('keeps running through a null', () => {
    expect(evaluateReading({ ts, airTempC: null }, overrides).violations).toEqual(violations);
  });

  it('does not end in an alert on a null', () => {
    expect(evaluateReading({ ts, airTempC: null }, overrides).causesToOpen).toEqual([]);
  });

  it('restarts when the value crosses to the other bound', () => {
    expect(evaluateReading({ ts, airTempC: 10 }, overrides).violations).toEqual({
      airTempC: { bound: 'low', startedAt: ts },
    });
  });
});

describe('a sensor fault', () => {
  function buildFaultFields(consecutiveCount: number) {
    const fault = { reason: 'missing', receivedValue: null, consecutiveCount } as const;
    return { metricFaults: { soilPh: fault } };
  }
  const unresolvedAlertIds = { sensorFault_soilPh: 'alert' };

  it.each([
    [2, []],
    [3, [{ kind: 'sensorFault', bound: 'sensorFault', metric: 'soilPh', value: null }]],
  ])('after %d nulls opens %j', (nullCount, expected) => {
    const changes = evaluateReading({ soilPh: null }, { device: buildFaultFields(nullCount) });

    expect(changes.causesToOpen).toEqual(expected);
  });

  it('does not open for a metric that was never valid', () => {
    const device = { ...buildFaultFields(3), reportedMetrics: [] };

    expect(evaluateReading({ soilPh: null }, { device }).causesToOpen).toEqual([]);
  });

  it('does not open twice', () => {
    const device = { ...buildFaultFields(4), unresolvedAlertIds };

    expect(evaluateReading({ soilPh: null }, { device }).causesToOpen).toEqual([]);
  });

  it('resolves on the next valid value', () => {
    const changes = evaluateReading({ soilPh: 0 }, { device: { unresolvedAlertIds } });

    expect(changes.keysToResolve).toEqual(['sensorFault_soilPh']);
  });
});
