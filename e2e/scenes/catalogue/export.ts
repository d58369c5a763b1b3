import { disconnectNetwork, fillField, pressButton, pressControl } from '../steps';
import type { Scene, SceneContext } from '../types';

async function uncheckAllMetrics({ page }: SceneContext) {
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.uncheck();
}

export const EXPORT_SCENES: Scene[] = [
  { name: 'export', path: '/export', expectedText: 'export.submit', isAudited: true },
  {
    name: 'export-in-progress',
    path: '/export',
    farm: 'extreme',
    steps: [pressButton('export.submit')],
    expectedText: 'export.progress',
  },
  {
    name: 'export-cancelled',
    path: '/export',
    steps: [pressButton('export.submit'), pressButton('common.cancel')],
    expectedText: 'export.cancelled',
  },
  {
    name: 'export-complete',
    path: '/export',
    callResults: {
      exportReadings: { csv: '', nextCursor: null, rowCount: 175_200, completedFraction: 1 },
    },
    steps: [pressButton('export.submit')],
    expectedText: 'export.downloadAgain',
  },
  {
    name: 'export-no-readings',
    path: '/export',
    callResults: {
      exportReadings: { csv: '', nextCursor: null, rowCount: 0, completedFraction: 1 },
    },
    steps: [pressButton('export.submit')],
    expectedText: 'export.empty',
  },
  {
    name: 'export-refused',
    path: '/export',
    callRefusals: { exportReadings: 'rateLimited' },
    steps: [pressButton('export.submit')],
    expectedText: 'export.failed',
  },
  {
    name: 'export-invalid',
    path: '/export',
    steps: [
      pressControl('radio', 'history.range.custom'),
      fillField('history.range.startDate', '2025-12-01'),
      fillField('history.range.endDate', '2026-03-31'),
      pressButton('history.range.apply'),
      uncheckAllMetrics,
    ],
    expectedText: 'export.metricRequired',
  },
  {
    name: 'export-offline',
    path: '/export',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'export-loading',
    path: '/export',
    pendingCollection: 'greenhouses',
    expectedText: 'export.subtitle',
  },
  {
    name: 'export-empty',
    path: '/export',
    farm: 'noGreenhouses',
    expectedText: 'export.noGreenhouse.title',
  },
];
