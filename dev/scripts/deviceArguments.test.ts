import { parseDeviceArguments } from './deviceArguments';

describe('parseDeviceArguments', () => {
  it('accepts a device ID in lower case with a hyphen', () => {
    expect(parseDeviceArguments(['k7m2-9xph', 'ACDE-2345']).deviceId).toBe('K7M29XPH');
  });

  it('defaults to one reading every 3 minutes', () => {
    expect(parseDeviceArguments(['K7M29XPH']).readingIntervalMs).toBe(180_000);
  });

  it.each([
    [[], 'Usage: npm run device'],
    [['K7M2', '9XPH', 'ACDE2345'], 'Usage: npm run device'],
    [['K7M29XPH', '--interval', '9'], '--interval "9" is not a number of at least 10'],
    [['K7M29XPH', '--interval', '3m'], '--interval "3m" is not a number'],
    [['K7M29XPH', '--server', 'example'], '--server "example" is not a URL'],
  ])('rejects %j', (args, expectedMessage) => {
    expect(() => parseDeviceArguments(args)).toThrow(expectedMessage);
  });
});
