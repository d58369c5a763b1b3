import { getMetricTileState } from '@/domain/devices/metricSources';
import { addEquipment } from '@/test/server/control';
import { TestDevice } from '@/test/server/devices';
import { createNewAccountContext } from '@/test/server/teams';

/** Stores no document directly: everything is created through the documented calls. */
async function setUpFarm(firstReading = {}) {
  const context = await createNewAccountContext();
  const { orgId } = await context.callFunction('createOrganisation', { name: 'Farm' });
  const { greenhouseId } = await context.callFunction('createGreenhouse', {
    orgId,
    name: 'House',
    type: 'soil',
    timezone: 'Asia/Bangkok',
  });
  const { deviceId, pairingCode } = await context.callFunction('createDevice', {
    greenhouseId,
    name: 'Controller',
  });
  const { body } = await new TestDevice(context, deviceId, pairingCode).sendReading(firstReading);
  const device = new TestDevice(context, deviceId, body.deviceSecret ?? '');
  return { context, greenhouseId, fan: await addEquipment(context, device, 'fan') };
}

describe('a farm that is set up through the public API alone', () => {
  it.each([
    ['soilPh', { kind: 'fault', fault: { reason: 'outOfRange', receivedValue: 15 } }],
    ['airTempC', { kind: 'value', value: 28.5 }],
  ] as const)(
    'with soilPh 15 in its first reading has the %s tile %j',
    async (metric, expected) => {
      const { context } = await setUpFarm({ soilPh: 15 });

      const devices = await context.listDocuments('devices');

      expect(getMetricTileState(devices, metric, context.now)).toMatchObject(expected);
    },
  );

  it.each([null, undefined])('runs a rule whose optional fields are %s', async (absentValue) => {
    const { greenhouseId, fan } = await setUpFarm();
    const optionalFields = ['ruleId', 'requestId', 'durationMin', 'activeFrom', 'activeTo'];
    await fan.saveRule({
      greenhouseId,
      ...Object.fromEntries(optionalFields.map((field) => [field, absentValue])),
    });

    await fan.sendNextReading({ airTempC: 33 });

    expect((await fan.pollCommands()).commands).toMatchObject([{ channel: 1, action: 'on' }]);
  });
});
