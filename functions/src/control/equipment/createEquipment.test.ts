import { DEVICE_ID } from '@/test/builders/devices';
import { createControlFixture } from '@/test/server/control';

const input = { deviceId: DEVICE_ID, name: 'Mist pump', kind: 'pump', channel: 2 } as const;

describe('createEquipment', () => {
  it('stores equipment that is off and in auto mode', async () => {
    const { context } = await createControlFixture();

    const { equipmentId } = await context.callFunction('createEquipment', input);

    expect(await context.getDocument('equipment', equipmentId)).toMatchObject({
      ...input,
      state: 'off',
      mode: 'auto',
    });
  });

  it('logs the settings', async () => {
    const fan = await createControlFixture();

    expect(await fan.listLogEntries('createEquipment')).toMatchObject([
      { userId: 'owner', detail: { after: { kind: 'fan', channel: 1 } } },
    ]);
  });

  it.each([
    [1, 'channelInUse'],
    [9, 'invalidInput'],
  ])('refuses channel %i with %s', async (channel, reason) => {
    const { context } = await createControlFixture();

    await expect(
      context.callFunction('createEquipment', { ...input, channel }),
    ).rejects.toMatchObject({ details: { reason } });
  });

  it('gives a channel to only one of two concurrent calls', async () => {
    const { context } = await createControlFixture();

    const results = await Promise.allSettled([
      context.callFunction('createEquipment', input),
      context.callFunction('createEquipment', input),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a Manager', async () => {
    const { context } = await createControlFixture();
    const manager = await context.addMember('manager');

    await expect(context.callFunction('createEquipment', input, manager)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
