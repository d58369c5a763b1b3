import { buildAlert, buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildDeviceWithFault, buildPendingDevice } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

import { getGreenhouseStatus, needsAttention } from './greenhouseStatus';

const normalInput = {
  greenhouse: buildGreenhouse(),
  devices: [buildDevice()],
  thresholds: [buildThreshold()],
  unresolvedAlerts: [],
};
const offlineDevice = buildDevice({ id: 'offline-device', status: 'offline' });
const acknowledgedAlert = buildAlert({ status: 'acknowledged' });

describe('getGreenhouseStatus', () => {
  it.each([
    ['inRange', 'every value is inside its limits', {}],
    ['noLimits', 'there is no threshold', { thresholds: [] }],
    [
      'noLimits',
      'the only threshold has no bounds',
      { thresholds: [buildThreshold({ min: null, max: null })] },
    ],
    ['nearLimit', 'a value is amber', { thresholds: [buildThreshold({ max: 29 })] }],
    [
      'outOfRange',
      'a value is red and its alerting is off',
      { thresholds: [buildThreshold({ max: 28, enabled: false })] },
    ],
    [
      'outOfRange',
      'a value is red and its alert is acknowledged',
      { thresholds: [buildThreshold({ max: 28 })], unresolvedAlerts: [acknowledgedAlert] },
    ],
    [
      'acknowledgedAlert',
      'only an acknowledged alert remains',
      { unresolvedAlerts: [acknowledgedAlert] },
    ],
    ['openAlert', 'an alert is open', { unresolvedAlerts: [buildAlert()] }],
    [
      'sensorFault',
      'a value was rejected',
      { devices: [buildDeviceWithFault('soilPh', 'outOfRange', 15)] },
    ],
    [
      'sensorFault',
      'the only source of a metric is offline',
      { devices: [buildDevice({ reportedMetrics: ['airTempC'] }), offlineDevice] },
    ],
    [
      'stale',
      'every device is offline',
      { devices: [offlineDevice], unresolvedAlerts: [buildAlert()] },
    ],
    ['noReadings', 'the only device is pending', { devices: [buildPendingDevice()] }],
    ['noDevices', 'there is no device', { devices: [] }],
  ])('returns %s when %s', (expected, _description, overrides) => {
    expect(getGreenhouseStatus({ ...normalInput, ...overrides }, NOW)).toBe(expected);
  });
});

describe('needsAttention', () => {
  it.each([
    ['nearLimit', false],
    ['noLimits', false],
    ['outOfRange', true],
    ['acknowledgedAlert', true],
    ['noDevices', true],
  ] as const)('for %s returns %s', (status, expected) => {
    expect(needsAttention(status)).toBe(expected);
  });
});
