import { expect } from '@playwright/test';

import {
  deleteDocument,
  disconnectNetwork,
  fillField,
  pressButton,
  pressControl,
  pressControlContaining,
  scrollToHeading,
} from '../steps';
import type { Scene, Step } from '../types';

function waitForSparklines(sparklineCount: number): Step {
  return ({ page }) => expect(page.getByTestId('sparkline-line')).toHaveCount(sparklineCount);
}

export const GREENHOUSE_SCENES: Scene[] = [
  {
    name: 'greenhouse',
    path: '/greenhouses/[greenhouseId]',
    steps: [waitForSparklines(6)],
    expectedText: 'history.climate.dewPoint',
    isAudited: true,
  },
  {
    name: 'greenhouse-extreme',
    path: '/greenhouses/[greenhouseId]',
    farm: 'extreme',
    steps: [waitForSparklines(6)],
    expectedText: 'devices.calibration.microsiemens.action',
  },
  {
    name: 'greenhouse-hydroponic-viewer',
    path: '/greenhouses/[hydroponicGreenhouseId]',
    account: 'viewer',
    steps: [waitForSparklines(5)],
    expectedText: 'history.climate.dewPoint',
  },
  {
    name: 'greenhouse-device-offline',
    path: '/greenhouses/[offlineGreenhouseId]',
    steps: [waitForSparklines(6)],
    expectedText: 'devices.status.offline',
  },
  {
    name: 'greenhouse-climate',
    path: '/greenhouses/[greenhouseId]',
    steps: [
      pressControlContaining('button', 'history.climate.dewPoint'),
      scrollToHeading('history.climate.dailyLight'),
    ],
    expectedText: 'history.climate.dailyLight',
  },
  {
    name: 'greenhouse-loading',
    path: '/greenhouses/[greenhouseId]',
    pendingCollection: 'greenhouses',
    expectedText: 'greenhouses.title',
  },
  {
    name: 'greenhouse-error',
    path: '/greenhouses/[greenhouseId]',
    failingCollection: 'devices',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'greenhouse-offline',
    path: '/greenhouses/[greenhouseId]',
    steps: [waitForSparklines(6), disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'greenhouse-no-device',
    path: '/greenhouses/[greenhouseId]',
    farm: 'noDevices',
    expectedText: 'greenhouses.noDevices.title',
  },
  {
    name: 'greenhouse-no-reading',
    path: '/greenhouses/[greenhouseId]',
    farm: 'pairing',
    expectedText: 'greenhouses.noReadings.title',
  },
  {
    name: 'greenhouse-no-equipment',
    path: '/greenhouses/[greenhouseId]',
    farm: 'noEquipment',
    steps: [scrollToHeading('equipment.title')],
    expectedText: 'equipment.empty.title',
  },
  {
    name: 'greenhouse-deleted',
    path: '/greenhouses/[greenhouseId]',
    farm: 'noDevices',
    changesFarm: true,
    steps: [deleteDocument('greenhouses', 'greenhouseId')],
    expectedText: 'navigation.missingGreenhouse.removed',
  },
  {
    name: 'greenhouse-add',
    path: '/greenhouses/new',
    expectedText: 'greenhouses.form.timezone',
    isAudited: true,
  },
  {
    name: 'greenhouse-add-invalid',
    path: '/greenhouses/new',
    steps: [pressControl('radio', 'common.greenhouseTypes.hydroponic'), pressButton('common.save')],
    expectedText: 'errors.nameRequired',
  },
  {
    name: 'greenhouse-add-saving',
    path: '/greenhouses/new',
    steps: [fillField('common.name', '2'), pressButton('common.save')],
    expectedText: 'common.save',
  },
  {
    name: 'greenhouse-add-refused',
    path: '/greenhouses/new',
    callRefusals: { createGreenhouse: 'greenhouseLimitReached' },
    steps: [fillField('common.name', '2'), pressButton('common.save')],
    expectedText: 'errors.greenhouseLimitReached',
  },
  {
    name: 'greenhouse-timezone-dialog',
    path: '/greenhouses/new',
    steps: [pressControlContaining('button', 'greenhouses.form.timezone')],
    expectedText: 'common.search',
  },
  {
    name: 'greenhouse-edit',
    path: '/greenhouses/[greenhouseId]/edit',
    farm: 'extreme',
    expectedText: 'greenhouses.deletion.action',
    isAudited: true,
  },
  {
    name: 'greenhouse-edit-offline',
    path: '/greenhouses/[greenhouseId]/edit',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'greenhouse-delete-dialog',
    path: '/greenhouses/[greenhouseId]/edit',
    farm: 'extreme',
    steps: [pressButton('greenhouses.deletion.action')],
    expectedText: 'greenhouses.deletion.message',
  },
];
