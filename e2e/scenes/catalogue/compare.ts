import { pressButton } from '../steps';
import type { Scene } from '../types';
import { selectChartPoint } from './history';

export const COMPARE_SCENES: Scene[] = [
  {
    name: 'compare',
    path: '/compare',
    expectedText: 'history.statistics.average',
    isAudited: true,
  },
  {
    name: 'compare-scrubbed',
    path: '/compare?range=24h&greenhouseIds=[greenhouseId],[hydroponicGreenhouseId],[offlineGreenhouseId]',
    steps: [selectChartPoint],
    expectedText: 'history.chart.showLatest',
  },
  {
    name: 'compare-30-days',
    path: '/compare?metric=soilMoisturePct&range=30d',
    expectedText: 'compare.measuredBy',
  },
  {
    name: 'compare-custom-range',
    path: '/compare?metric=airHumidityPct&range=2027-01-03_2027-01-10',
    expectedText: 'history.notes.hourly',
  },
  {
    name: 'compare-extreme',
    path: '/compare?metric=lightLux',
    farm: 'extreme',
    expectedText: 'history.statistics.average',
  },
  {
    name: 'compare-greenhouses-loading',
    path: '/compare',
    pendingCollection: 'greenhouses',
    expectedText: 'navigation.compare',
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
    name: 'compare-empty',
    path: '/compare?range=2026-11-01_2026-11-07',
    expectedText: 'history.empty.title',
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
