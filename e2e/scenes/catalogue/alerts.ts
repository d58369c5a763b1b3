import { disconnectNetwork, pressControl, pressControlContaining } from '../steps';
import type { Scene } from '../types';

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
    farm: 'noEquipment',
    expectedText: 'alerts.empty.active.title',
  },
  {
    name: 'alerts-filter-dialog',
    path: '/alerts',
    farm: 'extreme',
    steps: [pressControlContaining('button', 'alerts.filters.allGreenhouses')],
    expectedText: 'alerts.filters.allGreenhouses',
    isAudited: true,
  },
];
