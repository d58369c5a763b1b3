import { parseControllerStatus } from './parseControllerStatus';

describe('parseControllerStatus', () => {
  it.each([
    ['ssid', 'ฟาร์ม 2.4G', 'ฟาร์ม 2.4G'],
    ['ssid', 'x'.repeat(32), 'x'.repeat(32)],
    ['rssi', '-58.4', -58],
    ['rssi', -127, -127],
    ['rssi', -1, -1],
    ['relayStates', { 1: 'ON', 8: 'off' }, { 1: 'on', 8: 'off' }],
  ])('reads %s %j', (field, value, expected) => {
    expect(parseControllerStatus({ [field]: value })).toMatchObject({
      status: { [field]: expected },
      warnings: [],
    });
  });

  it.each([
    ['ssid', 'x'.repeat(33)],
    ['ssid', '\ud800'],
    ['ssid', {}],
    ['rssi', 0],
    ['rssi', -128],
    ['rssi', 'weak'],
    ['relayStates', ['on']],
    ['relayStates', 'on'],
  ])('ignores %s %j with a warning', (field, value) => {
    expect(parseControllerStatus({ [field]: value })).toMatchObject({
      status: { [field]: null },
      warnings: [{ field }],
    });
  });

  it.each([{ 0: 'on' }, { 9: 'on' }, { 2: 1 }, { 2: true }])(
    'ignores only the relay state %j',
    (invalidState) => {
      const { status } = parseControllerStatus({ relayStates: { 1: 'on', ...invalidState } });

      expect(status.relayStates).toEqual({ 1: 'on' });
    },
  );
});
