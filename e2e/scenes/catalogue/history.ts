import { disconnectNetwork, fillField, pressControl, pressControlContaining } from '../steps';
import type { Scene, SceneContext } from '../types';

const HISTORY_PATH = '/greenhouses/[greenhouseId]/history';

/** Uses a tap, because a mouse's selection is cleared when the pointer leaves the chart. */
export function selectChartPoint({ page }: SceneContext) {
  return page.getByRole('slider').tap({ position: { x: 110, y: 100 } });
}

/** A focused date field shows the browser's date format instead of the app's. */
function blurFocusedField({ page }: SceneContext) {
  return page.locator('input:focus').blur();
}

export const HISTORY_SCENES: Scene[] = [
  {
    name: 'history',
    path: HISTORY_PATH,
    expectedText: 'history.statistics.average',
    isAudited: true,
  },
  {
    name: 'history-scrubbed',
    path: `${HISTORY_PATH}?metric=airHumidityPct`,
    steps: [selectChartPoint],
    expectedText: 'history.chart.showLatest',
  },
  {
    name: 'history-7-days',
    path: `${HISTORY_PATH}?range=7d`,
    expectedText: 'history.statistics.average',
  },
  {
    name: 'history-30-days',
    path: `${HISTORY_PATH}?metric=soilMoisturePct&range=30d`,
    expectedText: 'history.notes.hourly',
  },
  {
    name: 'history-custom-range',
    path: '/greenhouses/[hydroponicGreenhouseId]/history?metric=soilPh&range=2027-01-03_2027-01-10',
    steps: [selectChartPoint],
    expectedText: 'history.chart.showLatest',
  },
  {
    name: 'history-extreme',
    path: `${HISTORY_PATH}?metric=lightLux&range=7d`,
    farm: 'extreme',
    expectedText: 'history.statistics.average',
  },
  {
    name: 'history-loading',
    path: HISTORY_PATH,
    pendingCollection: 'readings',
    expectedText: 'history.title',
  },
  {
    name: 'history-error',
    path: HISTORY_PATH,
    failingCollection: 'readings',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'history-runs-error',
    path: HISTORY_PATH,
    failingCollection: 'equipmentRuns',
    expectedText: 'history.runs.loadFailed',
  },
  {
    name: 'history-offline',
    path: `${HISTORY_PATH}?metric=vpdKpa`,
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'history-empty',
    path: HISTORY_PATH,
    farm: 'noEquipment',
    expectedText: 'history.empty.title',
  },
  {
    name: 'history-no-device',
    path: HISTORY_PATH,
    farm: 'noDevices',
    expectedText: 'history.empty.noDevice',
  },
  {
    name: 'history-dates-dialog',
    path: HISTORY_PATH,
    steps: [pressControl('radio', 'history.range.custom')],
    expectedText: 'history.range.apply',
  },
  {
    name: 'history-dates-invalid',
    path: HISTORY_PATH,
    steps: [
      pressControl('radio', 'history.range.custom'),
      fillField('history.range.startDate', '2026-01-01'),
      blurFocusedField,
    ],
    expectedText: 'history.range.errors.rangeTooLong',
  },
  {
    name: 'history-devices-dialog',
    path: `${HISTORY_PATH}?metric=soilMoisturePct`,
    steps: [pressControlContaining('button', 'history.device')],
    expectedText: 'history.device',
  },
];
