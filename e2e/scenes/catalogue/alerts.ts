import { MINUTE_MS } from '@/domain/time';
import { buildAlert } from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';

import { adminServices } from '../../support/adminServices';
import {
  disconnectNetwork,
  pressButton,
  pressControl,
  pressControlContaining,
  setAirTemperature,
} from '../steps';
import type { Scene, SceneContext } from '../types';

/** An open alert and two earlier repeats of it. */
async function addRepeatedAlerts({ farm }: SceneContext) {
  const { orgId, greenhouseId, deviceId } = farm.ids;
  for (const [index, value] of [35.1, 34.6, 34.2].entries()) {
    const reference = adminServices.firestore.collection('alerts').doc();
    const openedAt = NOW - (index + 1) * 30 * MINUTE_MS;
    const alert = buildAlert({ id: reference.id, orgId, greenhouseId, deviceId, value, openedAt });
    const resolution = { status: 'resolved', resolvedAt: openedAt + 12 * MINUTE_MS };
    await reference.set(index === 0 ? alert : { ...alert, ...resolution });
  }
}

export const ALERT_SCENES: Scene[] = [
  { name: 'alerts', path: '/alerts', expectedText: 'alerts.acknowledged', isAudited: true },
  { name: 'alerts-extreme', path: '/alerts', farm: 'extreme', expectedText: 'alerts.acknowledge' },
  {
    name: 'alerts-resolved',
    path: '/alerts',
    steps: [pressControl('radio', 'alerts.filters.resolved')],
    expectedText: 'alerts.resolvedAfter',
  },
  {
    name: 'alerts-viewer',
    path: '/alerts',
    account: 'viewer',
    pushPermission: 'undetermined',
    expectedText: 'alerts.acknowledged',
  },
  {
    name: 'alerts-loading',
    path: '/alerts',
    pendingCollection: 'alerts',
    expectedText: 'navigation.alerts',
  },
  {
    name: 'alerts-error',
    path: '/alerts',
    failingCollection: 'alerts',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'alerts-offline',
    path: '/alerts',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'alerts-empty',
    path: '/alerts',
    farm: 'noAlerts',
    expectedText: 'alerts.empty.active.message',
  },
  {
    name: 'alerts-empty-no-limits',
    path: '/alerts',
    farm: 'noEquipment',
    expectedText: 'alerts.empty.active.missingLimitsMessage',
  },
  {
    name: 'alerts-filter-dialog',
    path: '/alerts',
    farm: 'extreme',
    steps: [pressControlContaining('button', 'alerts.filters.allGreenhouses')],
    expectedText: 'alerts.filters.allGreenhouses',
    isAudited: true,
  },
  {
    name: 'alerts-filtered',
    path: '/alerts?greenhouseId=[greenhouseId]',
    expectedText: 'alerts.filters.showHidden',
  },
  {
    name: 'alerts-no-matches',
    path: '/alerts?kind=sensorFault',
    expectedText: 'alerts.empty.filtered.title',
  },
  {
    name: 'alerts-resolved-empty',
    path: '/alerts?status=resolved',
    farm: 'noEquipment',
    expectedText: 'alerts.empty.resolved.title',
  },
  {
    name: 'alerts-empty-offline',
    path: '/alerts',
    farm: 'noEquipment',
    steps: [disconnectNetwork()],
    expectedText: 'alerts.empty.offline.title',
  },
  {
    name: 'alerts-push-denied',
    path: '/alerts',
    pushPermission: 'denied',
    expectedText: 'settings.notifications.denied.title',
  },
  {
    name: 'alerts-repeats',
    path: '/alerts',
    farm: 'noEquipment',
    changesFarm: true,
    steps: [setAirTemperature(35.4), addRepeatedAlerts, pressButton('alerts.repeats')],
    expectedText: 'alerts.ongoing',
  },
  {
    name: 'alerts-acknowledging',
    path: '/alerts',
    steps: [pressButton('alerts.acknowledgeAlert')],
    expectedText: 'alerts.acknowledged',
  },
  {
    name: 'alerts-refused',
    path: '/alerts',
    callRefusals: { acknowledgeAlert: 'permissionDenied' },
    steps: [pressButton('alerts.acknowledgeAlert')],
    expectedText: 'errors.permissionDenied',
  },
];
