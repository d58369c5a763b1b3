import { pressButton } from '../steps';
import type { Scene } from '../types';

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
    name: 'export-empty',
    path: '/export',
    farm: 'noGreenhouses',
    expectedText: 'export.noGreenhouse.title',
  },
];
