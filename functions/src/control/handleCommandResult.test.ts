import { MINUTE_MS } from '@/domain/time';
import { NOW } from '@/test/builders/organisation';
import { addSecondDevice, createControlFixture } from '@/test/server/control';

describe('POST /results', () => {
  it.each([
    ['done', 'on'],
    ['failed', 'off'],
  ])('with %s leaves the state %s', async (result, state) => {
    const fan = await createControlFixture();
    const { commandId } = await fan.switchEquipment('on');
    await fan.pollCommands();

    const response = await fan.sendResult(commandId, result);

    expect(response).toEqual({ status: 200, body: {} });
    expect(await fan.getEquipment()).toMatchObject({ state, pendingCommandId: null });
  });

  it.each(['done', 'failed'])('ignores %s after done', async (result) => {
    const fan = await createControlFixture();
    const { commandId } = await fan.switchEquipment('on');
    await fan.completeCommands();
    fan.context.advanceTime(MINUTE_MS);

    await fan.sendResult(commandId, result);

    expect(await fan.context.getDocument('commands', commandId)).toMatchObject({
      status: 'done',
      ackAt: NOW,
    });
  });

  it('applies a late done after the command expired', async () => {
    const fan = await createControlFixture();
    await fan.startEquipment();
    const { commandId } = await fan.switchEquipment('off');
    await fan.pollCommands();
    await fan.runJobAfter(7);

    await fan.sendResult(commandId, 'done');

    expect(await fan.getEquipment()).toMatchObject({ state: 'off' });
  });

  it("refuses a result for another device's command", async () => {
    const fan = await createControlFixture();
    const { commandId } = await fan.switchEquipment('on');

    const { status } = await fan.sendResult(commandId, 'done', await addSecondDevice(fan.context));

    expect(status).toBe(401);
    expect(await fan.getEquipment()).toMatchObject({ state: 'off', pendingCommandId: commandId });
  });

  it.each([
    ['unknown-1', 'done', 404],
    ['a/b', 'done', 400],
    ['unknown-1', 'ok', 400],
  ])('answers commandId %s and result %s with %i', async (commandId, result, expectedStatus) => {
    const fan = await createControlFixture();

    expect((await fan.sendResult(commandId, result)).status).toBe(expectedStatus);
  });

  it('records the run when "off" is done', async () => {
    const fan = await createControlFixture();
    await fan.startEquipment();
    fan.context.advanceTime(4 * MINUTE_MS);
    await fan.switchEquipment('off');

    await fan.completeCommands();

    expect(await fan.context.listDocuments('equipmentRuns')).toMatchObject([
      { rows: '[[882000,240]]' },
    ]);
  });
});

describe('an equipmentFault alert', () => {
  it.each([
    ['off', [{ kind: 'equipmentFault', status: 'open' }]],
    ['on', []],
  ] as const)('after a failed manual "%s" is %j', async (action, expected) => {
    const pump = await createControlFixture('pump');
    await pump.switchEquipment(action);

    await pump.completeCommands('failed');

    expect(await pump.context.listDocuments('alerts')).toMatchObject(expected);
  });

  it('resolves on the next done', async () => {
    const fan = await createControlFixture();
    await fan.saveRule({ value: 25 });
    await fan.completeCommands('failed');
    await fan.sendNextReading();

    await fan.completeCommands();

    expect(await fan.context.listDocuments('alerts')).toMatchObject([
      { kind: 'equipmentFault', status: 'resolved' },
    ]);
  });
});

it("does not copy the command's TTL field to the Equipment", async () => {
  const fan = await createControlFixture();

  await fan.startEquipment();

  expect(await fan.getEquipment()).not.toHaveProperty('confirmedCommand.deleteAt');
});
