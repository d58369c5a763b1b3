import { pressControl } from '../steps';
import type { Scene } from '../types';

export const HISTORY_SCENES: Scene[] = [
  {
    name: 'history',
    path: '/greenhouses/[greenhouseId]/history',
    expectedText: 'history.statistics.average',
    isAudited: true,
  },
  {
    name: 'history-extreme',
    path: '/greenhouses/[greenhouseId]/history?metric=lightLux&range=7d',
    farm: 'extreme',
    expectedText: 'history.statistics.average',
  },
  {
    name: 'history-two-devices',
    path: '/greenhouses/[greenhouseId]/history?metric=soilMoisturePct&range=30d',
    expectedText: 'history.statistics.average',
  },
  {
    name: 'history-loading',
    path: '/greenhouses/[greenhouseId]/history',
    pendingCollection: 'readings',
    expectedText: 'history.title',
  },
  {
    name: 'history-error',
    path: '/greenhouses/[greenhouseId]/history',
    failingCollection: 'readings',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'history-empty',
    path: '/greenhouses/[greenhouseId]/history',
    farm: 'noEquipment',
    expectedText: 'history.empty.title',
  },
  {
    name: 'history-dates-dialog',
    path: '/greenhouses/[greenhouseId]/history',
    steps: [pressControl('radio', 'history.range.custom')],
    expectedText: 'history.range.apply',
  },
];
