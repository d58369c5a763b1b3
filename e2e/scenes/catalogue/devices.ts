import {
  deleteDocument,
  disconnectNetwork,
  fillField,
  pressButton,
  pressControlContaining,
  waitForText,
} from '../steps';
import type { Scene } from '../types';

const OPEN_CALIBRATION_STEP = pressControlContaining('button', 'metrics.names.airTempC');
const PAIRING_STEPS = [fillField('devices.name', '1'), pressButton('devices.pairing.getCode')];

export const DEVICE_SCENES: Scene[] = [
  {
    name: 'device',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    expectedText: 'devices.calibration.title',
    isAudited: true,
  },
  {
    name: 'device-extreme',
    path: '/greenhouses/[greenhouseId]/devices/[secondDeviceId]',
    farm: 'extreme',
    expectedText: 'devices.clockWarning.unset',
  },
  {
    name: 'device-loading',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    pendingCollection: 'devices',
    expectedText: 'devices.title',
  },
  {
    name: 'device-error',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    failingCollection: 'devices',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'device-offline',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'device-not-paired',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    farm: 'pairing',
    expectedText: 'devices.status.pending',
  },
  {
    name: 'device-deleted',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    farm: 'noEquipment',
    changesFarm: true,
    steps: [deleteDocument('devices', 'deviceId')],
    expectedText: 'devices.missing.title',
  },
  {
    name: 'device-calibration-dialog',
    path: '/greenhouses/[greenhouseId]/devices/[secondDeviceId]',
    steps: [pressControlContaining('button', 'metrics.names.soilEcMsCm')],
    expectedText: 'devices.calibration.futureOnly',
  },
  {
    name: 'device-calibration-invalid',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    steps: [
      OPEN_CALIBRATION_STEP,
      fillField('devices.calibration.scale', '0'),
      pressButton('common.save'),
    ],
    expectedText: 'devices.calibration.scaleIsZero',
  },
  {
    name: 'device-calibration-out-of-range',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    steps: [OPEN_CALIBRATION_STEP, fillField('devices.calibration.scale', '10')],
    expectedText: 'devices.calibration.exampleOutOfRange',
  },
  {
    name: 'device-calibration-saved',
    path: '/greenhouses/[greenhouseId]/devices/[secondDeviceId]',
    callResults: { calibrateDevice: null },
    steps: [
      pressControlContaining('button', 'metrics.names.soilEcMsCm'),
      pressButton('common.save'),
    ],
    expectedText: 'devices.calibration.saved',
  },
  {
    name: 'device-rename-dialog',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    steps: [pressControlContaining('button', 'devices.manage.rename')],
    expectedText: 'devices.manage.renameTitle',
  },
  {
    name: 'device-secret-dialog',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    steps: [pressControlContaining('button', 'devices.secret.action')],
    expectedText: 'devices.secret.confirmTitle',
  },
  {
    name: 'device-secret-shown',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    callResults: { rotateDeviceSecret: { deviceSecret: '0123456789abcdef'.repeat(3) } },
    steps: [
      pressControlContaining('button', 'devices.secret.action'),
      pressButton('devices.secret.confirm'),
    ],
    expectedText: 'devices.secret.shownOnce',
  },
  {
    name: 'device-remove-dialog',
    path: '/greenhouses/[greenhouseId]/devices/[deviceId]',
    steps: [pressButton('devices.removal.action')],
    expectedText: 'devices.removal.message',
  },
  {
    name: 'device-add',
    path: '/greenhouses/[greenhouseId]/devices/new',
    expectedText: 'devices.intro.message',
  },
  {
    name: 'device-add-refused',
    path: '/greenhouses/[greenhouseId]/devices/new',
    callRefusals: { createDevice: 'deviceLimitReached' },
    steps: PAIRING_STEPS,
    expectedText: 'errors.deviceLimitReached',
  },
  {
    name: 'device-pairing',
    path: '/greenhouses/[greenhouseId]/devices/new',
    farm: 'pairing',
    callResults: { createDevice: { deviceId: '[deviceId]', pairingCode: '48291736' } },
    steps: PAIRING_STEPS,
    expectedText: 'devices.pairing.waiting',
    isAudited: true,
  },
  {
    name: 'device-pairing-offline',
    path: '/greenhouses/[greenhouseId]/devices/new',
    farm: 'pairing',
    callResults: { createDevice: { deviceId: '[deviceId]', pairingCode: '48291736' } },
    steps: [...PAIRING_STEPS, waitForText('devices.pairing.waiting'), disconnectNetwork()],
    expectedText: 'devices.pairing.waitingOffline',
  },
  {
    name: 'device-pairing-expired-offline',
    path: '/greenhouses/[greenhouseId]/devices/new',
    farm: 'pairing',
    callResults: { createDevice: { deviceId: '[secondDeviceId]', pairingCode: '48291736' } },
    steps: [...PAIRING_STEPS, waitForText('devices.pairing.timedOut.title'), disconnectNetwork()],
    expectedText: 'devices.pairing.expired',
  },
  {
    name: 'device-pairing-expired',
    path: '/greenhouses/[greenhouseId]/devices/new',
    farm: 'pairing',
    callResults: { createDevice: { deviceId: '[secondDeviceId]', pairingCode: '48291736' } },
    steps: PAIRING_STEPS,
    expectedText: 'devices.pairing.timedOut.title',
  },
  {
    name: 'device-pairing-connected',
    path: '/greenhouses/[greenhouseId]/devices/new',
    farm: 'noEquipment',
    callResults: { createDevice: { deviceId: '[deviceId]', pairingCode: '48291736' } },
    steps: PAIRING_STEPS,
    expectedText: 'devices.pairing.limitsPrompt',
  },
];
