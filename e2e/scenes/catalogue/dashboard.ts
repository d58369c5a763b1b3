import { disconnectNetwork } from '../steps';
import type { Scene } from '../types';

export const DASHBOARD_SCENES: Scene[] = [
  { name: 'dashboard', path: '/', expectedText: 'dashboard.status.stale', isAudited: true },
  { name: 'dashboard-extreme', path: '/', farm: 'extreme', expectedText: 'dashboard.status.stale' },
  {
    name: 'dashboard-in-range',
    path: '/',
    farm: 'noAlerts',
    expectedText: 'dashboard.noAttention',
  },
  {
    name: 'dashboard-no-limits',
    path: '/',
    farm: 'noEquipment',
    expectedText: 'dashboard.status.noLimits',
  },
  {
    name: 'dashboard-loading',
    path: '/',
    pendingCollection: 'greenhouses',
    expectedText: 'navigation.greenhouses',
  },
  {
    name: 'dashboard-error',
    path: '/',
    failingCollection: 'greenhouses',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'dashboard-offline',
    path: '/',
    steps: [disconnectNetwork()],
    expectedText: 'dashboard.offline',
  },
  {
    name: 'dashboard-empty',
    path: '/',
    farm: 'noGreenhouses',
    expectedText: 'dashboard.firstGreenhouse.title',
  },
  {
    name: 'dashboard-empty-viewer',
    path: '/',
    farm: 'noGreenhouses',
    account: 'viewer',
    expectedText: 'dashboard.nothingShared.title',
  },
  {
    name: 'dashboard-no-device',
    path: '/',
    farm: 'noDevices',
    expectedText: 'dashboard.status.noDevices',
  },
  {
    name: 'dashboard-no-reading-viewer',
    path: '/',
    farm: 'pairing',
    account: 'viewer',
    expectedText: 'greenhouses.noReadings.memberMessage',
  },
];
