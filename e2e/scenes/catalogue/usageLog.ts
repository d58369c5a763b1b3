import { disconnectNetwork, pressControlContaining } from '../steps';
import type { Scene } from '../types';

export const USAGE_LOG_SCENES: Scene[] = [
  { name: 'usage-log', path: '/usage-log', expectedText: 'common.yesterday', isAudited: true },
  { name: 'usage-log-extreme', path: '/usage-log', farm: 'extreme', expectedText: 'common.today' },
  {
    name: 'usage-log-loading',
    path: '/usage-log',
    pendingCollection: 'logEntries',
    expectedText: 'navigation.usageLog',
  },
  {
    name: 'usage-log-error',
    path: '/usage-log',
    failingCollection: 'logEntries',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'usage-log-empty',
    path: '/usage-log',
    farm: 'noGreenhouses',
    expectedText: 'usageLog.empty.title',
  },
  {
    name: 'usage-log-filter-dialog',
    path: '/usage-log',
    steps: [pressControlContaining('button', 'usageLog.filters.allTypes')],
    expectedText: 'usageLog.types.rule',
  },
  {
    name: 'usage-log-user-dialog',
    path: '/usage-log',
    steps: [pressControlContaining('button', 'usageLog.filters.allActors')],
    expectedText: 'usageLog.filters.automaticDescription',
  },
  {
    name: 'usage-log-no-matches',
    path: '/usage-log?actor=automatic&type=member',
    expectedText: 'usageLog.noMatches.title',
  },
  {
    name: 'usage-log-offline',
    path: '/usage-log?type=manualSwitch',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
];
