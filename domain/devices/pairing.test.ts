import { buildDevice, buildPendingDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { getIssuedCodeState, getPairingState } from './pairing';

describe('getPairingState', () => {
  it('waits until just before 10 minutes', () => {
    expect(getPairingState(buildPendingDevice(), NOW + 599_999)).toEqual({
      status: 'waitingForCode',
      remainingMs: 1,
    });
  });

  it('times out at 10 minutes', () => {
    expect(getPairingState(buildPendingDevice(), NOW + 600_000).status).toBe('timedOut');
  });

  it('is connected after the first reading', () => {
    expect(getPairingState(buildDevice(), NOW).status).toBe('connected');
  });

  it('waits for the new code of a device that is still online', () => {
    const device = buildDevice({ pairingExpiresAt: NOW + 1 });

    expect(getPairingState(device, NOW).status).toBe('waitingForCode');
  });

  it('waits for a reading from a pending device that has a secret', () => {
    const device = buildPendingDevice({ pairingExpiresAt: null });

    expect(getPairingState(device, NOW).status).toBe('waitingForReading');
  });
});

describe('getIssuedCodeState', () => {
  const issuedAt = NOW + 700_000;

  it.each([
    ['no document', null, 'waitingForCode'],
    ['the document of the previous pairing', buildDevice(), 'waitingForCode'],
    ['the document of the expired code', buildPendingDevice(), 'waitingForCode'],
    [
      'a reading from the previous controller',
      buildDevice({ lastSeenAt: issuedAt + 1, pairingExpiresAt: issuedAt + 600_000 }),
      'waitingForCode',
    ],
    ['a reading sent with the code', buildDevice({ lastSeenAt: issuedAt + 1 }), 'connected'],
    ['a voided code', buildPendingDevice({ pairingExpiresAt: issuedAt + 1 }), 'timedOut'],
  ])('handles %s', (_description, device, expected) => {
    expect(getIssuedCodeState(device, issuedAt, issuedAt + 1000).status).toBe(expected);
  });
});
