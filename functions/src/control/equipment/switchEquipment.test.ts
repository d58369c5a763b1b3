import { createControlFixture } from '@/test/server/control';

describe('switchEquipment', () => {
  it("queues a command in the caller's name", async () => {
    const fan = await createControlFixture();

    const { commandId } = await fan.switchEquipment('on');

    expect(await fan.context.getDocument('commands', commandId)).toMatchObject({
      action: 'on',
      status: 'queued',
      source: 'user',
      issuedBy: 'owner',
    });
  });

  it('logs the action and duration', async () => {
    const pump = await createControlFixture('pump');

    await pump.switchEquipment('on', 5);

    expect(await pump.listLogEntries('switchEquipment')).toMatchObject([
      { userId: 'owner', detail: { action: 'on', durationMin: 5 } },
    ]);
  });

  it('issues one command when requestId is repeated', async () => {
    const fan = await createControlFixture();
    const input = { equipmentId: fan.equipmentId, action: 'on', requestId: 'request' } as const;
    await fan.context.callFunction('switchEquipment', input);

    await fan.context.callFunction('switchEquipment', input);

    expect(await fan.listSwitches()).toEqual(['on user']);
  });

  it.each([
    ['on', 0],
    ['on', 1441],
    ['off', 5],
  ] as const)('refuses "%s" with durationMin %i', async (action, durationMin) => {
    const fan = await createControlFixture();

    await expect(fan.switchEquipment(action, durationMin)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
