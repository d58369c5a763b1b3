import { MAX_RULES_PER_GREENHOUSE } from '@/domain/control/limits';
import { MINUTE_MS } from '@/domain/time';
import { buildEquipment, buildSensorRule } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { addEquipment, createControlFixture } from '@/test/server/control';

async function startFanByRule() {
  const fan = await createControlFixture();
  const { ruleId } = await fan.saveRule({ value: 25 });
  await fan.completeCommands();
  return { fan, ruleId };
}

describe('saveRule', () => {
  it.each([
    [9 * MINUTE_MS - 1, ['on ruleTriggered']],
    [9 * MINUTE_MS, []],
  ])('%i ms after the latest reading issues %j', async (elapsedMs, expected) => {
    const fan = await createControlFixture();
    fan.context.advanceTime(elapsedMs);

    await fan.saveRule({ value: 25 });

    expect(await fan.listSwitches()).toEqual(expected);
  });

  it('logs the old and new settings of an edit', async () => {
    const { fan, ruleId } = await startFanByRule();

    await fan.saveRule({ ruleId, value: 26 });

    const details = (await fan.listLogEntries('saveRule')).map(({ detail }) => detail);
    expect(details).toContainEqual({
      before: expect.objectContaining({ value: 25 }),
      after: expect.objectContaining({ value: 26 }),
    });
  });

  it.each([
    [{}, { sourceDeviceId: 'K7M4X9PA', cooldownMin: 60 }],
    [
      { sourceDeviceId: null, cooldownMin: null },
      { sourceDeviceId: null, cooldownMin: null },
    ],
  ])('stores the optional fields %j of an edit as %j', async (fields, expected) => {
    const fan = await createControlFixture();
    const { ruleId } = await fan.saveRule({
      durationMin: 5,
      cooldownMin: 60,
      sourceDeviceId: 'K7M4X9PA',
    });

    await fan.saveRule({ ruleId, durationMin: 10, ...fields });

    expect(await fan.context.getDocument('rules', ruleId)).toMatchObject(expected);
  });

  it('stores one rule when requestId is repeated', async () => {
    const fan = await createControlFixture();
    await fan.saveRule({ requestId: 'request' });

    await fan.saveRule({ requestId: 'request' });

    expect(await fan.context.listDocuments('rules')).toHaveLength(1);
  });

  it('moves the run when the rule moves to other equipment', async () => {
    const { fan, ruleId } = await startFanByRule();
    const otherFan = await addEquipment(fan.context, fan.device, 'fan', 2);

    await otherFan.saveRule({ ruleId, value: 25 });

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered', 'off ruleRemoved']);
    expect(await otherFan.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it.each([
    ['equipmentId', 'equipment', buildEquipment],
    ['sourceDeviceId', 'devices', buildDevice],
    ['ruleId', 'rules', buildSensorRule],
  ] as const)("refuses another greenhouse's %s", async (field, collectionName, buildDocument) => {
    const fan = await createControlFixture();
    await fan.context.setDocument(
      collectionName,
      buildDocument({ id: 'foreign', greenhouseId: 'other-greenhouse' }),
    );

    await expect(fan.saveRule({ [field]: 'foreign' })).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses a removed source device', async () => {
    const fan = await createControlFixture();
    await fan.context.setDocument('devices', buildDevice({ id: 'REMOVED2', removedAt: NOW }));

    await expect(fan.saveRule({ sourceDeviceId: 'REMOVED2' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('names an invalid field', async () => {
    const fan = await createControlFixture();

    await expect(fan.saveRule({ hysteresis: -1 })).rejects.toThrow(
      '"hysteresis" is invalid (hysteresisOutOfRange)',
    );
  });

  it('refuses a rule beyond the limit of the greenhouse', async () => {
    const fan = await createControlFixture();
    const rules = Array.from({ length: MAX_RULES_PER_GREENHOUSE }, (_, index) =>
      buildSensorRule({ id: `rule${index}` }),
    );
    await fan.context.setDocuments('rules', rules);

    await expect(fan.saveRule()).rejects.toMatchObject({ details: { reason: 'ruleLimitReached' } });
  });
});

describe('saveSchedule', () => {
  it('stores the weekdays in order and without repeats', async () => {
    const led = await createControlFixture('led');

    const { ruleId } = await led.saveSchedule({ weekdays: [5, 2, 5] });

    expect(await led.context.getDocument('rules', ruleId)).toMatchObject({
      kind: 'schedule',
      weekdays: [2, 5],
    });
  });

  it('refuses a schedule without weekdays', async () => {
    const led = await createControlFixture('led');

    await expect(led.saveSchedule({ weekdays: [] })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});

describe('setRuleEnabled', () => {
  it('turns off the equipment that a disabled rule turned on', async () => {
    const { fan, ruleId } = await startFanByRule();

    await fan.context.callFunction('setRuleEnabled', { ruleId, enabled: false });

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered', 'off ruleDisabled']);
  });

  it.each([
    [false, 2],
    [true, 1],
  ])(
    'with enabled %s for an enabled rule leaves %i log entries',
    async (enabled, expectedCount) => {
      const { fan, ruleId } = await startFanByRule();

      await fan.context.callFunction('setRuleEnabled', { ruleId, enabled });

      expect(await fan.listLogEntries('saveRule')).toHaveLength(expectedCount);
    },
  );
});

describe('deleteRule', () => {
  it('turns off the equipment that the rule turned on', async () => {
    const { fan, ruleId } = await startFanByRule();

    await fan.context.callFunction('deleteRule', { ruleId });

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered', 'off ruleRemoved']);
  });

  it("keeps the rule's settings only in the log", async () => {
    const { fan, ruleId } = await startFanByRule();

    await fan.context.callFunction('deleteRule', { ruleId });

    expect(await fan.context.listDocuments('rules')).toEqual([]);
    expect(await fan.listLogEntries('deleteRule')).toMatchObject([
      { targetName: 'Test fan', detail: { before: { value: 25 } } },
    ]);
  });
});
