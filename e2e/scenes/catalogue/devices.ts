import {
  deleteDocument,
  disconnectNetwork,
  fillField,
  pressButton,
  pressControlContaining,
} from '../steps';
import type { Scene } from '../types';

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
    name: 'device-pairing',
    path: '/greenhouses/[greenhouseId]/devices/new',
    farm: 'pairing',
    callResults: { createDevice: { deviceId: '[deviceId]', pairingCode: '48291736' } },
    steps: PAIRING_STEPS,
    expectedText: 'devices.pairing.waiting',
    isAudited: true,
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
