import { createControlFixture } from '@/test/server/control';

describe('setEquipmentMode', () => {
  it('to manual makes the equipment ignore its rule', async () => {
    const fan = await createControlFixture();
    await fan.saveRule();
    await fan.context.callFunction('setEquipmentMode', {
      equipmentId: fan.equipmentId,
      mode: 'manual',
    });

    await fan.sendNextReading({ airTempC: 40 });

    expect(await fan.listSwitches()).toEqual([]);
  });

  it('to auto turns off at once a pump that nothing holds on', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment();

    await pump.context.callFunction('setEquipmentMode', {
      equipmentId: pump.equipmentId,
      mode: 'auto',
    });

    expect(await pump.listSwitches()).toEqual(['on user', 'off noActiveRule']);
  });

  it.each([
    ['manual', [{ detail: { before: 'auto', after: 'manual' } }]],
    ['auto', []],
  ] as const)('from auto to %s logs %j', async (mode, expected) => {
    const fan = await createControlFixture();

    await fan.context.callFunction('setEquipmentMode', { equipmentId: fan.equipmentId, mode });

    expect(await fan.listLogEntries('setEquipmentMode')).toMatchObject(expected);
  });
});
