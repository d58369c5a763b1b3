import { MINUTE_MS } from '@/domain/time';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { addSecondDevice, createControlFixture } from '@/test/server/control';

describe('GET /commands', () => {
  it('returns no commands and the normal interval when idle', async () => {
    const fan = await createControlFixture();

    expect(await fan.pollCommands()).toEqual({ commands: [], pollAfterSeconds: 10 });
  });

  it('marks a delivered command as sent', async () => {
    const fan = await createControlFixture();
    const { commandId } = await fan.switchEquipment('on');

    await fan.pollCommands();

    expect(await fan.context.getDocument('commands', commandId)).toMatchObject({ status: 'sent' });
    expect(await fan.getEquipment()).toMatchObject({
      state: 'off',
      latestCommand: { status: 'sent' },
    });
  });

  it('redelivers a timed command with the seconds that remain after its first delivery', async () => {
    const pump = await createControlFixture('pump');
    const { commandId } = await pump.switchEquipment('on', 5);
    pump.context.advanceTime(MINUTE_MS);
    await pump.pollCommands();
    pump.context.advanceTime(2 * MINUTE_MS);

    const { commands } = await pump.pollCommands();

    expect(commands).toStrictEqual([
      { id: commandId, channel: 1, action: 'on', durationSeconds: 180 },
    ]);
  });

  it('returns only the newer of two commands', async () => {
    const fan = await createControlFixture();
    await fan.switchEquipment('on');
    const { commandId } = await fan.switchEquipment('off');

    const { commands } = await fan.pollCommands();

    expect(commands).toStrictEqual([{ id: commandId, channel: 1, action: 'off' }]);
  });

  it.each([
    [6 * MINUTE_MS - 1, 1],
    [6 * MINUTE_MS, 0],
  ])(
    '%i ms after a switch, before the job has run, returns %i commands',
    async (elapsedMs, expectedCount) => {
      const fan = await createControlFixture();
      await fan.switchEquipment('on');
      fan.context.advanceTime(elapsedMs);

      expect((await fan.pollCommands()).commands).toHaveLength(expectedCount);
    },
  );

  it('gives a device without equipment no commands and the long interval', async () => {
    const fan = await createControlFixture();
    const probe = await addSecondDevice(fan.context);
    await fan.switchEquipment('on');

    expect(await fan.pollCommands(probe)).toEqual({ commands: [], pollAfterSeconds: 180 });
  });

  it.each([
    ['/commands?deviceId=k7m4-x9pa', 200],
    ['/commands', 400],
    ['/commands?deviceId=a/b', 400],
    ['/commands?deviceId=B2B2B2B2', 401],
  ])('answers %s with %i', async (url, expectedStatus) => {
    const { context, device } = await createControlFixture();
    await addSecondDevice(context);

    const { status } = await context.sendDeviceRequest('GET', url, device.secret);

    expect(status).toBe(expectedStatus);
  });
});

describe('pollAfterSeconds', () => {
  it.each([
    [2 * MINUTE_MS - 1, 1],
    [2 * MINUTE_MS, 10],
  ])('%i ms after requestFastPolling is %i', async (elapsedMs, expected) => {
    const fan = await createControlFixture();
    await fan.context.callFunction('requestFastPolling', { greenhouseId: GREENHOUSE_ID });
    fan.context.advanceTime(elapsedMs);

    expect((await fan.pollCommands()).pollAfterSeconds).toBe(expected);
  });

  it('is 1 after a manual switch', async () => {
    const fan = await createControlFixture();
    await fan.switchEquipment('on');

    expect((await fan.pollCommands()).pollAfterSeconds).toBe(1);
  });
});
