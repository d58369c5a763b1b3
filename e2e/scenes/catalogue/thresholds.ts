import {
  disconnectNetwork,
  fillField,
  pressButton,
  pressControl,
  pressControlContaining,
} from '../steps';
import type { Scene } from '../types';

const PATH = '/greenhouses/[greenhouseId]/thresholds';

export const THRESHOLD_SCENES: Scene[] = [
  {
    name: 'thresholds',
    path: PATH,
    expectedText: 'thresholds.save',
  },
  {
    name: 'thresholds-extreme',
    path: PATH,
    farm: 'extreme',
    expectedText: 'thresholds.save',
  },
  {
    name: 'thresholds-loading',
    path: PATH,
    pendingCollection: 'thresholds',
    expectedText: 'thresholds.title',
  },
  {
    name: 'thresholds-setup',
    path: `${PATH}?setup=true`,
    farm: 'noEquipment',
    steps: [pressControl('radio', 'thresholds.presets.crops.melon')],
    expectedText: 'thresholds.presets.applied',
  },
  {
    name: 'thresholds-night-limits',
    path: PATH,
    steps: [pressControlContaining('button', 'thresholds.options.nightRange')],
    expectedText: 'thresholds.dayHours.change',
    isAudited: true,
  },
  {
    name: 'thresholds-day-hours-dialog',
    path: PATH,
    steps: [
      pressControlContaining('button', 'thresholds.options.nightRange'),
      pressButton('thresholds.dayHours.change'),
    ],
    expectedText: 'thresholds.dayHours.message',
  },
  {
    name: 'thresholds-invalid',
    path: PATH,
    steps: [fillField('thresholds.fields.min', '40'), pressButton('thresholds.save')],
    expectedText: 'thresholds.errors.minNotBelowMax',
  },
  {
    name: 'thresholds-saved',
    path: PATH,
    callResults: { updateThresholds: null },
    steps: [fillField('thresholds.fields.min', '20'), pressButton('thresholds.save')],
    expectedText: 'thresholds.saved',
  },
  {
    name: 'thresholds-saving',
    path: PATH,
    steps: [fillField('thresholds.fields.min', '20'), pressButton('common.save')],
    expectedText: 'thresholds.title',
  },
  {
    name: 'thresholds-refused',
    path: PATH,
    callRefusals: { updateThresholds: 'permissionDenied' },
    steps: [fillField('thresholds.fields.min', '20'), pressButton('thresholds.save')],
    expectedText: 'errors.permissionDenied',
  },
  {
    name: 'thresholds-hydroponic',
    path: '/greenhouses/[hydroponicGreenhouseId]/thresholds',
    steps: [pressButton('thresholds.presets.title')],
    expectedText: 'thresholds.presets.crops.lettuce',
  },
  {
    name: 'thresholds-missing-bound',
    path: PATH,
    farm: 'noDevices',
    steps: [pressControlContaining('switch', 'thresholds.alerting')],
    expectedText: 'thresholds.needsBound',
  },
  {
    name: 'thresholds-offline',
    path: '/greenhouses/[offlineGreenhouseId]/thresholds',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'thresholds-error',
    path: PATH,
    failingCollection: 'thresholds',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'thresholds-no-access',
    path: PATH,
    account: 'viewer',
    expectedText: 'navigation.noAccess.title',
  },
];
