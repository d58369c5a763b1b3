import { HOUR_MS } from '@/domain/time';
import { createControlFixture, MOISTURE_LIMIT } from '@/test/server/control';

describe('a 5-minute pump run followed by 20 minutes without WiFi', () => {
  async function reconnectAfterOutage() {
    const pump = await createControlFixture('pump');
    await pump.startEquipment(5);
    for (const minuteCount of [5, 4, 2, 6]) await pump.runJobAfter(minuteCount);
    await pump.sendNextReading();
    await pump.completeCommands();
    return pump;
  }

  it('has the state off after reconnection', async () => {
    const pump = await reconnectAfterOutage();

    expect(await pump.getEquipment()).toMatchObject({
      state: 'off',
      stateCause: { kind: 'timerEnded' },
    });
  });

  it('is recorded as 5 minutes', async () => {
    const pump = await reconnectAfterOutage();

    expect(await pump.context.listDocuments('equipmentRuns')).toMatchObject([
      { rows: '[[882000,300]]' },
    ]);
  });
});

describe('an automatic "off" that is delivered but never acknowledged', () => {
  async function expireDeliveredOff() {
    const fan = await createControlFixture();
    await fan.saveRule({ value: 25 });
    await fan.completeCommands();
    await fan.sendNextReading({ airTempC: 20 });
    await fan.pollCommands();
    await fan.runJobAfter(6);
    return fan;
  }

  it('opens an equipmentFault alert', async () => {
    const fan = await expireDeliveredOff();

    expect(await fan.context.listDocuments('alerts')).toMatchObject([
      { kind: 'equipmentFault', failedAction: 'off' },
    ]);
  });

  it('is delivered again after the next reading', async () => {
    const fan = await expireDeliveredOff();

    await fan.sendNextReading({ airTempC: 20 });

    expect((await fan.pollCommands()).commands).toMatchObject([{ action: 'off' }]);
  });

  it('is logged only at its first attempt', async () => {
    const fan = await expireDeliveredOff();
    const expected = await fan.listLogEntries('switchAutomatically');

    await fan.sendNextReading({ airTempC: 20 });

    expect(await fan.listLogEntries('switchAutomatically')).toEqual(expected);
  });
});

describe('a cycle of 3 minutes on and 3 off, whose controller sends readings but never polls', () => {
  it.each([
    [1, []],
    [2, [{ kind: 'equipmentFault' }]],
  ])('after %i readings has the alerts %j', async (readingCount, expected) => {
    const pump = await createControlFixture('pump');
    await pump.saveSchedule({ cycle: { onMin: 3, offMin: 3 } });

    for (let index = 0; index < readingCount; index += 1) await pump.sendNextReading();

    expect(await pump.context.listDocuments('alerts')).toMatchObject(expected);
  });
});

describe('a moisture sensor that sends only nulls after starting a pump', () => {
  async function failSensor() {
    const pump = await createControlFixture('pump');
    await pump.saveRule(MOISTURE_LIMIT);
    for (const soilMoisturePct of [20, null, null, null, null]) {
      await pump.sendNextReading({ soilMoisturePct });
      await pump.completeCommands();
    }
    return pump;
  }

  it('stops the pump', async () => {
    const pump = await failSensor();

    expect(await pump.listSwitches()).toEqual(['on ruleTriggered', 'off sensorFault']);
  });

  it('opens a sensorFault alert', async () => {
    const pump = await failSensor();

    expect(await pump.context.listDocuments('alerts')).toMatchObject([{ kind: 'sensorFault' }]);
  });
});

describe('control under field faults', () => {
  it('commands a fan on again after its controller reboots', async () => {
    const fan = await createControlFixture();
    await fan.startEquipment();

    await fan.sendNextReading({ relayStates: { 1: 'off' } });

    expect(await fan.listSwitches()).toEqual(['on user', 'on restore']);
  });

  it('runs through midnight and stops at 06:00 with active hours of 18:00 to 06:00', async () => {
    const fan = await createControlFixture();
    await fan.saveRule({ activeFrom: '18:00', activeTo: '06:00' });
    fan.context.advanceTime(11 * HOUR_MS);
    await fan.device.sendReading({ airTempC: 33 });
    await fan.completeCommands();
    await fan.runJobAfter(60);
    await fan.device.sendReading({ airTempC: 31 });

    await fan.runJobAfter(6 * 60);

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered', 'off activeHoursEnded']);
  });

  it('keeps a fan on when only one of its two rules recovers', async () => {
    const fan = await createControlFixture();
    await fan.saveRule();
    await fan.saveRule({ metric: 'airHumidityPct', value: 85 });
    await fan.sendNextReading({ airTempC: 33, airHumidityPct: 90 });
    await fan.completeCommands();

    await fan.sendNextReading({ airTempC: 29, airHumidityPct: 90 });

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('issues one command for the same message sent 20 times at once', async () => {
    const fan = await createControlFixture();
    await fan.saveRule();

    await Promise.all(Array.from({ length: 20 }, () => fan.device.sendReading({ airTempC: 33 })));

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered']);
    expect(await fan.listLogEntries('switchAutomatically')).toHaveLength(1);
  });

  it('does not retry a failed command on a repeat of the same reading', async () => {
    const fan = await createControlFixture();
    await fan.saveRule();
    await fan.sendNextReading({ airTempC: 33 });
    await fan.completeCommands('failed');

    await fan.device.sendReading({ airTempC: 33 });

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered']);
  });

  it('issues no command for a buffered reading that was over the limit', async () => {
    const fan = await createControlFixture();
    await fan.saveRule();
    fan.context.advanceTime(2 * HOUR_MS);

    await fan.device.sendBatch([{ ts: fan.context.now - HOUR_MS, airTempC: 40 }, { airTempC: 31 }]);

    expect(await fan.listSwitches()).toEqual([]);
  });
});
