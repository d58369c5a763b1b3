import type { EquipmentSettings } from '@/domain/control/equipment/types';
import { addSecondDevice, createControlFixture, type ControlFixture } from '@/test/server/control';

function updateFan(
  { context, device, equipmentId }: ControlFixture,
  changes: Partial<EquipmentSettings>,
) {
  const settings = {
    deviceId: device.deviceId,
    name: 'Test fan',
    kind: 'fan',
    channel: 1,
  } as const;
  return context.callFunction('updateEquipment', { equipmentId, ...settings, ...changes });
}

describe('updateEquipment', () => {
  it('renames running equipment', async () => {
    const fan = await createControlFixture();
    await fan.startEquipment();

    await updateFan(fan, { name: 'Roof fan' });

    expect(await fan.getEquipment()).toMatchObject({ name: 'Roof fan', state: 'on' });
  });

  it('logs the old and new settings', async () => {
    const fan = await createControlFixture();

    await updateFan(fan, { channel: 2 });

    expect(await fan.listLogEntries('updateEquipment')).toMatchObject([
      { detail: { before: { channel: 1 }, after: { channel: 2 } } },
    ]);
  });

  it.each([{ channel: 2 }, { kind: 'pump' }, { deviceId: 'B2B2B2B2' }] as const)(
    'refuses %j while the equipment is running',
    async (changes) => {
      const fan = await createControlFixture();
      await addSecondDevice(fan.context);
      await fan.startEquipment();

      await expect(updateFan(fan, changes)).rejects.toMatchObject({
        details: { reason: 'equipmentRunning' },
      });
    },
  );

  it('sends later commands to the new channel', async () => {
    const fan = await createControlFixture();
    await updateFan(fan, { channel: 2 });

    await fan.switchEquipment('on');

    expect(await fan.pollCommands()).toMatchObject({
      commands: [{ channel: 2 }],
      pollAfterSeconds: 1,
    });
  });

  it('moves a scheduled run from an offline controller to its replacement', async () => {
    const fan = await createControlFixture();
    await fan.saveSchedule();
    await fan.completeCommands();
    await fan.runJobAfter(9);
    const replacement = await addSecondDevice(fan.context);

    await updateFan(fan, { deviceId: replacement.deviceId });

    expect(await fan.pollCommands(replacement)).toMatchObject({
      commands: [{ action: 'on' }],
      pollAfterSeconds: 10,
    });
    expect(await fan.pollCommands()).toEqual({ commands: [], pollAfterSeconds: 180 });
  });

  it('ignores a late done from the previous controller', async () => {
    const fan = await createControlFixture();
    const { commandId } = await fan.switchEquipment('on');
    await fan.pollCommands();
    await fan.runJobAfter(9);
    await updateFan(fan, { deviceId: (await addSecondDevice(fan.context)).deviceId });

    await fan.sendResult(commandId, 'done');

    expect(await fan.getEquipment()).toMatchObject({ state: 'off' });
  });

  it("refuses another greenhouse's device", async () => {
    const fan = await createControlFixture();
    const { deviceId } = await addSecondDevice(fan.context, 'other-greenhouse');

    await expect(updateFan(fan, { deviceId })).rejects.toMatchObject({ code: 'not-found' });
  });
});
