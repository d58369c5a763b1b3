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

  it('accepts null for each optional field', async () => {
    const fan = await createControlFixture();
    const nullFields = { durationMin: null, requestId: null, supersededRequestIds: null };
    const input = { equipmentId: fan.equipmentId, action: 'off', ...nullFields };

    await fan.context.callFunction('switchEquipment', input as never);

    expect(await fan.listSwitches()).toEqual(['off user']);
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

describe('an "off" that supersedes an "on"', () => {
  async function createPumpRequests() {
    const pump = await createControlFixture('pump');
    const { context, equipmentId } = pump;
    return {
      pump,
      sendOn: () =>
        context.callFunction('switchEquipment', { equipmentId, action: 'on', requestId: 'start' }),
      sendOff: () =>
        context.callFunction('switchEquipment', {
          equipmentId,
          action: 'off',
          supersededRequestIds: ['start'],
        }),
    };
  }

  it('makes the "on" issue no command when it arrives later', async () => {
    const { pump, sendOn, sendOff } = await createPumpRequests();
    await sendOff();

    await sendOn();

    expect(await pump.listSwitches()).toEqual(['off user']);
  });

  it('is the latest command when both arrive together', async () => {
    const { pump, sendOn, sendOff } = await createPumpRequests();

    await Promise.all([sendOff(), sendOn()]);

    expect(await pump.getEquipment()).toMatchObject({ latestCommand: { action: 'off' } });
  });
});

describe('the limit of 60 commands a minute', () => {
  /** Issues the first command, and advances the sequence number in place of the others. */
  async function createSwitchedFan(commandCount: number) {
    const fan = await createControlFixture();
    await fan.switchEquipment('on');
    await fan.context.firestore
      .doc(`equipment/${fan.equipmentId}`)
      .update({ 'latestCommand.sequenceNumber': commandCount });
    return fan;
  }

  it('refuses "on" as the 61st command', async () => {
    const fan = await createSwitchedFan(60);
    fan.context.advanceTime(59_999);

    await expect(fan.switchEquipment('on')).rejects.toHaveProperty('details.reason', 'rateLimited');
  });

  it.each([
    ['on', 60, 0],
    ['on', 61, 60_000],
    ['off', 61, 0],
  ] as const)('accepts "%s" as command %d after %d ms', async (action, sequenceNumber, delayMs) => {
    const fan = await createSwitchedFan(sequenceNumber - 1);
    fan.context.advanceTime(delayMs);

    await fan.switchEquipment(action);

    expect(await fan.getEquipment()).toMatchObject({ latestCommand: { action, sequenceNumber } });
  });
});
