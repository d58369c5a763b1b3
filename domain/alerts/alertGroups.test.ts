import { buildAlert, buildOfflineAlert } from '@/test/builders/alerts';
import { GREENHOUSE_ID, NOW, OTHER_GREENHOUSE_ID } from '@/test/builders/organisation';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import {
  isAlertInScope,
  listResolvedGroups,
  listUnresolvedGroups,
  type AlertScope,
} from './alertGroups';
import type { AlertGroup } from './groupRepeatedAlerts';

const listAlertIds = (groups: AlertGroup[]) =>
  groups.map(({ alerts }) => alerts.map(({ id }) => id));

const earlierAlert = buildAlert({
  id: 'earlier',
  status: 'resolved',
  openedAt: NOW - HOUR_MS,
  resolvedAt: NOW - 30 * MINUTE_MS,
});

describe('isAlertInScope', () => {
  it.each<[AlertScope, boolean]>([
    [{ greenhouseId: null, kind: null }, true],
    [{ greenhouseId: GREENHOUSE_ID, kind: 'threshold' }, true],
    [{ greenhouseId: OTHER_GREENHOUSE_ID, kind: 'threshold' }, false],
    [{ greenhouseId: GREENHOUSE_ID, kind: 'offline' }, false],
  ])('for %j returns %s', (scope, expected) => {
    expect(isAlertInScope(buildAlert(), scope)).toBe(expected);
  });
});

describe('listUnresolvedGroups', () => {
  it('adds the resolved repeats of an unresolved alert', () => {
    const groups = listUnresolvedGroups([buildAlert({ id: 'latest' })], [earlierAlert]);

    expect(listAlertIds(groups)).toEqual([['latest', 'earlier']]);
  });

  it('omits resolved alerts with another cause', () => {
    const groups = listUnresolvedGroups([buildOfflineAlert({ id: 'offline' })], [earlierAlert]);

    expect(listAlertIds(groups)).toEqual([['offline']]);
  });

  it('treats an alert that is in both lists as resolved', () => {
    const staleCopy = { ...earlierAlert, status: 'open', resolvedAt: null } as const;

    expect(listUnresolvedGroups([staleCopy], [earlierAlert])).toEqual([]);
  });
});

describe('listResolvedGroups', () => {
  it('sorts by the time of resolution, not of opening', () => {
    const longAlert = buildOfflineAlert({
      id: 'long',
      status: 'resolved',
      openedAt: NOW - DAY_MS,
      resolvedAt: NOW,
    });

    expect(listAlertIds(listResolvedGroups([earlierAlert, longAlert]))).toEqual([
      ['long'],
      ['earlier'],
    ]);
  });
});
