import fc from 'fast-check';

import { buildAlert, buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../time';
import { getAlertKey } from './alertCause';
import { evaluateAlerts } from './evaluateAlerts';
import {
  acquirePushLease,
  getPushRateLimitKey,
  INITIAL_PUSH_RATE_LIMIT,
  releasePushLease,
  type PushRateLimit,
} from './pushPolicy';
import type { Alert, DeviceAlertState } from './types';

const stepArbitrary = fc.record({
  elapsedMin: fc.constantFrom(0, 1, 3, 3, 3, 29, 30),
  deviceId: fc.constantFrom('north', 'south'),
  airTempC: fc.constantFrom(null, 10, 18, 25, 34, 34.001, 40),
  enabled: fc.constantFrom(true, true, true, true, false),
  delayMin: fc.constantFrom(null, null, null, 6),
  sendOutcome: fc.constantFrom('sent', 'sent', 'failed', 'crashed'),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 60, size: 'max' });
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies the results of the domain functions to in-memory state, as the server does. */
class AlertSimulation {
  now = NOW;
  readonly alerts: Alert[] = [];
  readonly pushTimes = new Map<string, number>();
  private readonly violations = new Map<string, DeviceAlertState['violations']>();
  private readonly rateLimits = new Map<string, PushRateLimit>();

  listOpenAlerts(deviceId?: string) {
    return this.alerts.filter(
      (alert) => alert.status === 'open' && (deviceId === undefined || alert.deviceId === deviceId),
    );
  }

  applyStep({ elapsedMin, deviceId, airTempC, enabled, delayMin, sendOutcome }: Step) {
    this.now += elapsedMin * MINUTE_MS;
    const openAlerts = this.listOpenAlerts(deviceId);
    const device = buildDevice({
      violations: this.violations.get(deviceId) ?? {},
      unresolvedAlertIds: Object.fromEntries(
        openAlerts.map((alert) => [getAlertKey(alert), alert.id]),
      ),
    });
    const thresholds = [buildThreshold({ enabled, delayMin })];

    const changes = evaluateAlerts(
      { greenhouse: buildGreenhouse(), thresholds, device },
      buildReading({ ts: this.now, airTempC }),
    );

    this.violations.set(deviceId, changes.violations);
    for (const alert of openAlerts) {
      if (changes.keysToResolve.includes(getAlertKey(alert))) alert.status = 'resolved';
    }
    for (const cause of changes.causesToOpen) {
      this.alerts.push({
        ...buildAlert({ id: `alert-${this.alerts.length}`, deviceId }),
        ...cause,
      });
    }
    this.sendPushes(sendOutcome);
  }

  sendPushes(sendOutcome: Step['sendOutcome']) {
    for (const alert of this.listOpenAlerts().filter(({ id }) => !this.pushTimes.has(id))) {
      const key = getPushRateLimitKey(alert);
      const rateLimit = this.rateLimits.get(key) ?? INITIAL_PUSH_RATE_LIMIT;
      const lease = acquirePushLease(rateLimit, alert.id, this.now);
      if (lease.status !== 'acquired') continue;

      this.rateLimits.set(key, lease.rateLimit);
      if (sendOutcome === 'crashed') continue;

      if (sendOutcome === 'sent') this.pushTimes.set(alert.id, this.now);
      const attempt = { alertId: alert.id, sentCount: sendOutcome === 'sent' ? 1 : 0 };
      this.rateLimits.set(key, releasePushLease(lease.rateLimit, attempt, this.now));
    }
  }
}

function runSteps(steps: Step[]) {
  const simulation = new AlertSimulation();
  for (const step of steps) simulation.applyStep(step);
  return simulation;
}

function assertForAllSteps(assertProperty: (steps: Step[]) => void) {
  fc.assert(fc.property(stepsArbitrary, assertProperty), { seed: 1, numRuns: 300 });
}

describe('alerts under random readings, threshold changes and send failures', () => {
  it('never has two unresolved alerts for one device and metric', () => {
    assertForAllSteps((steps) => {
      const openAlerts = runSteps(steps).listOpenAlerts();

      expect(new Set(openAlerts.map(({ deviceId }) => deviceId)).size).toBe(openAlerts.length);
    });
  });

  it('has an open alert after a reading above the limit, whatever came before', () => {
    assertForAllSteps((steps) => {
      const highReadingStep = {
        elapsedMin: 3,
        deviceId: 'north',
        airTempC: 40,
        enabled: true,
        delayMin: null,
        sendOutcome: 'sent',
      } as const;

      const simulation = runSteps([...steps, highReadingStep]);

      expect(simulation.listOpenAlerts('north')).toMatchObject([{ bound: 'high' }]);
    });
  });

  it('never sends two pushes for one metric within 30 minutes', () => {
    assertForAllSteps((steps) => {
      const pushTimes = [...runSteps(steps).pushTimes.values()];

      const intervalsMs = pushTimes.map((time, index) => time - (pushTimes[index - 1] ?? 0));
      expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(30 * MINUTE_MS);
    });
  });

  it('pushes every alert that stays open once sending succeeds', () => {
    assertForAllSteps((steps) => {
      const simulation = runSteps(steps);
      const openAlerts = simulation.listOpenAlerts();

      openAlerts.forEach(() => {
        simulation.now += 30 * MINUTE_MS;
        simulation.sendPushes('sent');
      });

      expect(openAlerts.filter(({ id }) => !simulation.pushTimes.has(id))).toEqual([]);
    });
  });
});
