import { buildAlert, buildEquipmentFaultAlert, buildOfflineAlert } from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';

import { HOUR_MS, MINUTE_MS } from '../time';
import { groupRepeatedAlerts } from './groupRepeatedAlerts';
import type { Alert } from './types';

function buildResolvedFields(id: string, resolvedAt: number) {
  return { id, status: 'resolved', openedAt: resolvedAt - 3 * MINUTE_MS, resolvedAt } as const;
}

function groupAlertIds(alerts: Alert[]) {
  return groupRepeatedAlerts(alerts).map((group) => group.alerts.map(({ id }) => id));
}

const latestAlert = buildAlert({ id: 'latest' });

describe('groupRepeatedAlerts', () => {
  it.each([
    [HOUR_MS, [['latest', 'earlier']]],
    [HOUR_MS + 1, [['latest'], ['earlier']]],
  ])('with a gap of %d ms returns %j', (gapMs, expected) => {
    const earlierAlert = buildAlert(buildResolvedFields('earlier', NOW - gapMs));

    expect(groupAlertIds([earlierAlert, latestAlert])).toEqual(expected);
  });

  it('chains repeats across an unrelated alert', () => {
    const alerts = [
      latestAlert,
      buildOfflineAlert(buildResolvedFields('offline', NOW - 10 * MINUTE_MS)),
      buildAlert(buildResolvedFields('second', NOW - 50 * MINUTE_MS)),
      buildAlert(buildResolvedFields('first', NOW - 100 * MINUTE_MS)),
    ];

    expect(groupAlertIds(alerts)).toEqual([['latest', 'second', 'first'], ['offline']]);
  });

  it.each([{ deviceId: 'other' }, { metric: 'soilPh' }, { bound: 'low' }] as const)(
    'separates an alert with %j',
    (overrides) => {
      const otherAlert = buildAlert({ ...buildResolvedFields('other', NOW), ...overrides });

      expect(groupAlertIds([latestAlert, otherAlert])).toEqual([['latest'], ['other']]);
    },
  );

  it('separates the faults of different equipment', () => {
    const alerts = [
      buildEquipmentFaultAlert({ id: 'pump' }),
      buildEquipmentFaultAlert({ ...buildResolvedFields('fan', NOW), equipmentId: 'fan' }),
    ];

    expect(groupAlertIds(alerts)).toEqual([['pump'], ['fan']]);
  });
});
