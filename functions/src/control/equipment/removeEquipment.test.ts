import { addEquipment, createControlFixture, type ControlFixture } from '@/test/server/control';

function removeEquipment({ context, equipmentId }: ControlFixture) {
  return context.callFunction('removeEquipment', { equipmentId });
}

describe('removeEquipment', () => {
  it('deletes the equipment with its rules', async () => {
    const fan = await createControlFixture();
    await fan.saveRule();

    await removeEquipment(fan);

    expect(await fan.getEquipment()).toBeUndefined();
    expect(await fan.context.listDocuments('rules')).toEqual([]);
  });

  it('logs the name and settings', async () => {
    const fan = await createControlFixture();

    await removeEquipment(fan);

    expect(await fan.listLogEntries('removeEquipment')).toMatchObject([
      { targetName: 'Test fan', detail: { before: { channel: 1 } } },
    ]);
  });

  it('lengthens the poll interval of a device that has no other equipment', async () => {
    const fan = await createControlFixture();

    await removeEquipment(fan);

    expect(await fan.pollCommands()).toEqual({ commands: [], pollAfterSeconds: 180 });
  });

  it('leaves an "off" for a relay that is still on', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment();

    await removeEquipment(pump);

    expect((await pump.pollCommands()).commands).toMatchObject([{ channel: 1, action: 'off' }]);
  });

  it('still delivers an "off" after new equipment is added on the channel', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment();
    await removeEquipment(pump);

    await addEquipment(pump.context, pump.device, 'pump');

    expect((await pump.pollCommands()).commands).toMatchObject([{ channel: 1, action: 'off' }]);
  });

  it('still delivers an "off" after other equipment is moved to the channel', async () => {
    const pump = await createControlFixture('pump');
    const { context, device, equipmentId } = await addEquipment(
      pump.context,
      pump.device,
      'fan',
      2,
    );
    await pump.startEquipment();
    await removeEquipment(pump);

    await context.callFunction('updateEquipment', {
      equipmentId,
      deviceId: device.deviceId,
      name: 'Test fan',
      kind: 'fan',
      channel: 1,
    });

    expect((await pump.pollCommands()).commands).toMatchObject([{ channel: 1, action: 'off' }]);
  });

  it('does not deliver that "off" together with a command of new equipment on the channel', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment();
    await removeEquipment(pump);
    const fan = await addEquipment(pump.context, pump.device, 'fan');

    await fan.switchEquipment('on');

    expect((await fan.pollCommands()).commands).toMatchObject([{ action: 'on' }]);
  });

  it('resolves the equipmentFault alert', async () => {
    const pump = await createControlFixture('pump');
    await pump.switchEquipment('off');
    await pump.completeCommands('failed');

    await removeEquipment(pump);

    expect(await pump.context.listDocuments('alerts')).toMatchObject([{ status: 'resolved' }]);
  });
});
