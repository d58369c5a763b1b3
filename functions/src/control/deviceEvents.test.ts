import {
  addEquipment,
  addSecondDevice,
  createControlFixture,
  MOISTURE_LIMIT,
} from '@/test/server/control';
import { addPairedDevice, addPendingDevice } from '@/test/server/devices';
import { createTestContext } from '@/test/server/testContext';

/** A running pump whose rule reads a probe on another device. */
async function startPumpFromProbe() {
  const pump = await createControlFixture('pump');
  const probe = await addSecondDevice(pump.context);
  const { ruleId } = await pump.saveRule({ ...MOISTURE_LIMIT, sourceDeviceId: probe.deviceId });
  await probe.sendReading({ soilMoisturePct: 20 });
  await pump.completeCommands();
  return { pump, probe, ruleId };
}

describe('a fresh reading', () => {
  it('acceptance check 6: turns the fan on at 33, keeps it on at 31 and turns it off at 29', async () => {
    const fan = await createControlFixture();
    await fan.saveRule();
    const states = [];

    for (const airTempC of [33, 31, 29]) {
      await fan.sendNextReading({ airTempC });
      await fan.completeCommands();
      states.push((await fan.getEquipment())?.state);
    }

    expect(states).toEqual(['on', 'on', 'off']);
  });

  it('logs an automatic switch with the settings of its rule', async () => {
    const fan = await createControlFixture();
    const { ruleId } = await fan.saveRule();

    await fan.sendNextReading({ airTempC: 33 });

    expect(await fan.listLogEntries('switchAutomatically')).toMatchObject([
      {
        userId: null,
        targetName: 'Test fan',
        detail: { action: 'on', cause: { ruleId, rule: { metric: 'airTempC', value: 32 } } },
      },
    ]);
  });

  it('sets lastFiredAt of the rule that switches', async () => {
    const fan = await createControlFixture();
    const { ruleId } = await fan.saveRule();

    await fan.sendNextReading({ airTempC: 33 });

    expect(await fan.context.getDocument('rules', ruleId)).toMatchObject({
      lastFiredAt: fan.context.now,
    });
  });

  it('from a later device does not feed a rule, even while the earliest device is offline', async () => {
    const fan = await createControlFixture();
    const laterDevice = await addSecondDevice(fan.context);
    await fan.saveRule();
    await fan.runJobAfter(9);

    await laterDevice.sendReading({ airTempC: 40 });

    expect(await fan.listSwitches()).toEqual([]);
  });

  it('feeds a rule on another device as soon as it first reports the metric', async () => {
    const context = await createTestContext();
    const controller = await addPairedDevice(context, { reportedMetrics: [] });
    const probe = await addPendingDevice(context, { id: 'B2B2B2B2' });
    const pump = await addEquipment(context, controller, 'pump');
    await pump.saveRule(MOISTURE_LIMIT);

    await probe.sendReading({ soilMoisturePct: 20 });

    expect(await pump.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it("does not apply a source device's relayStates to equipment on another device", async () => {
    const { pump, probe } = await startPumpFromProbe();

    await pump.sendNextReading({ soilMoisturePct: 20, relayStates: { 1: 'off' } }, probe);

    expect(await pump.listSwitches()).toEqual(['on ruleTriggered']);
  });
});

describe('an offline device', () => {
  it('stops the pump that its sensor started on another device', async () => {
    const { pump } = await startPumpFromProbe();
    await pump.sendNextReading({ soilMoisturePct: 90 });

    await pump.runJobAfter(6);

    expect(await pump.listSwitches()).toEqual(['on ruleTriggered', 'off sourceOffline']);
  });

  it('gets "on" again after its offline timeout while its rule is still triggered', async () => {
    const { pump, probe } = await startPumpFromProbe();
    await pump.sendNextReading({ soilMoisturePct: 20 }, probe);

    await pump.runJobAfter(6);

    expect((await pump.pollCommands()).commands).toMatchObject([
      { action: 'on', offlineTimeoutSeconds: 540 },
    ]);
  });
});

describe('removing a device', () => {
  it('deletes its equipment with the rules of that equipment', async () => {
    const { pump } = await startPumpFromProbe();

    await pump.context.callFunction('removeDevice', { deviceId: pump.device.deviceId });

    expect(await pump.context.listDocuments('equipment')).toEqual([]);
    expect(await pump.context.listDocuments('rules')).toEqual([]);
  });

  it('disables a rule that names it as the source', async () => {
    const { pump, probe, ruleId } = await startPumpFromProbe();

    await pump.context.callFunction('removeDevice', { deviceId: probe.deviceId });

    expect(await pump.context.getDocument('rules', ruleId)).toMatchObject({
      enabled: false,
      sourceDeviceId: null,
    });
  });

  it('stops the pump that its sensor started', async () => {
    const { pump, probe } = await startPumpFromProbe();

    await pump.context.callFunction('removeDevice', { deviceId: probe.deviceId });

    expect(await pump.listSwitches()).toEqual(['on ruleTriggered', 'off ruleDisabled']);
  });

  it('moves a rule without a named source to the next device', async () => {
    const { context, device } = await createControlFixture();
    const fan = await addEquipment(context, await addSecondDevice(context), 'fan');
    await fan.saveRule();
    await fan.sendNextReading({ airTempC: 40 });

    await context.callFunction('removeDevice', { deviceId: device.deviceId });

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered']);
  });
});
