import { selectLanAddress } from './lanAccess';

const LOOPBACK = { lo: [{ address: '127.0.0.1' }] };

describe('selectLanAddress', () => {
  it.each([
    ['IPv6', { en0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }] }],
    [
      'a container bridge',
      { docker0: [{ address: '172.17.0.1' }], eth0: [{ address: '192.168.1.20' }] },
    ],
    ['a VPN tunnel', { utun3: [{ address: '10.8.0.2' }], en0: [{ address: '192.168.1.20' }] }],
    [
      'a link-local address',
      { en0: [{ address: '169.254.3.4' }], en1: [{ address: '192.168.1.20' }] },
    ],
    [
      'Ethernet when there is WiFi',
      { enp3s0: [{ address: '10.0.0.5' }], wlp2s0: [{ address: '192.168.1.20' }] },
    ],
  ])('skips %s', (_description, interfaces) => {
    expect(selectLanAddress({ ...LOOPBACK, ...interfaces })).toBe('192.168.1.20');
  });

  it('rejects a computer whose only address is public', () => {
    const interfaces = { ...LOOPBACK, eth0: [{ address: '203.0.113.7' }] };

    expect(() => selectLanAddress(interfaces)).toThrow('the interfaces are: eth0, lo');
  });
});
