import { getSignalQuality } from './signalQuality';

describe('getSignalQuality', () => {
  it.each([
    [-55, 'strong'],
    [-56, 'good'],
    [-67, 'good'],
    [-68, 'fair'],
    [-80, 'fair'],
    [-81, 'weak'],
  ])('rates %d dBm as %s', (rssiDbm, expected) => {
    expect(getSignalQuality(rssiDbm)).toBe(expected);
  });
});
