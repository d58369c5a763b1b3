import { fillField, pressButton, pressControl, pressControlContaining } from '../steps';
import type { Scene } from '../types';

export const THRESHOLD_SCENES: Scene[] = [
  {
    name: 'thresholds',
    path: '/greenhouses/[greenhouseId]/thresholds',
    expectedText: 'thresholds.save',
  },
  {
    name: 'thresholds-extreme',
    path: '/greenhouses/[greenhouseId]/thresholds',
    farm: 'extreme',
    expectedText: 'thresholds.save',
  },
  {
    name: 'thresholds-loading',
    path: '/greenhouses/[greenhouseId]/thresholds',
    pendingCollection: 'thresholds',
    expectedText: 'thresholds.title',
  },
  {
    name: 'thresholds-setup',
    path: '/greenhouses/[greenhouseId]/thresholds?setup=true',
    farm: 'noEquipment',
    steps: [pressControl('radio', 'thresholds.presets.crops.melon')],
    expectedText: 'thresholds.presets.applied',
  },
  {
    name: 'thresholds-night-limits',
    path: '/greenhouses/[greenhouseId]/thresholds',
    steps: [pressControlContaining('button', 'thresholds.options.nightRange')],
    expectedText: 'thresholds.dayHours.change',
    isAudited: true,
  },
  {
    name: 'thresholds-day-hours-dialog',
    path: '/greenhouses/[greenhouseId]/thresholds',
    steps: [
      pressControlContaining('button', 'thresholds.options.nightRange'),
      pressButton('thresholds.dayHours.change'),
    ],
    expectedText: 'thresholds.dayHours.message',
  },
  {
    name: 'thresholds-invalid',
    path: '/greenhouses/[greenhouseId]/thresholds',
    steps: [fillField('thresholds.fields.min', '40'), pressButton('thresholds.save')],
    expectedText: 'thresholds.errors.minNotBelowMax',
  },
  {
    name: 'thresholds-saved',
    path: '/greenhouses/[greenhouseId]/thresholds',
    callResults: { updateThresholds: null },
    steps: [fillField('thresholds.fields.min', '20'), pressButton('thresholds.save')],
    expectedText: 'thresholds.saved',
  },
];
