import { pressButton } from '../steps';
import type { Scene } from '../types';

export const COMPARE_SCENES: Scene[] = [
  {
    name: 'compare',
    path: '/compare',
    expectedText: 'history.statistics.average',
    isAudited: true,
  },
  {
    name: 'compare-extreme',
    path: '/compare?metric=lightLux',
    farm: 'extreme',
    expectedText: 'history.statistics.average',
  },
  {
    name: 'compare-loading',
    path: '/compare',
    pendingCollection: 'readings',
    expectedText: 'navigation.compare',
  },
  {
    name: 'compare-error',
    path: '/compare',
    failingCollection: 'readings',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'compare-one-greenhouse',
    path: '/compare',
    farm: 'noEquipment',
    expectedText: 'compare.tooFew.title',
  },
  {
    name: 'compare-greenhouses-dialog',
    path: '/compare',
    steps: [pressButton('compare.addOrChangeGreenhouses')],
    expectedText: 'compare.chooseGreenhouses',
  },
];
