import { buildEquipment } from '@/test/builders/control';

import { validateEquipment } from './validateEquipment';

describe('validateEquipment', () => {
  const otherEquipment = [buildEquipment({ id: 'pump', channel: 2 })];

  it.each([
    [{ channel: 1 }, {}],
    [{ channel: 8 }, {}],
    [{ channel: 2, deviceId: 'OTHER234' }, {}],
    [{ channel: 2 }, { channel: 'channelInUse' }],
    [{ channel: 0 }, { channel: 'channelOutOfRange' }],
    [{ channel: 9 }, { channel: 'channelOutOfRange' }],
    [{ channel: 1.5 }, { channel: 'channelOutOfRange' }],
    [{ name: ' ' }, { name: 'nameRequired' }],
    [{ deviceId: '' }, { deviceId: 'deviceRequired' }],
  ])('for %j returns %j', (overrides, expected) => {
    expect(validateEquipment(buildEquipment(overrides), otherEquipment)).toEqual(expected);
  });
});
