import { groupRepeatedAlerts } from '@/domain/alerts/groupRepeatedAlerts';
import { MINUTE_MS } from '@/domain/time';
import { GREENHOUSE_ID, NOW } from '@/test/builders/organisation';
import { createAlertFixture, listAlerts, listPushTitles } from '@/test/server/alerts';
import { addPairedDevice } from '@/test/server/devices';

describe('threshold alert and resolve (acceptance check 5)', () => {
  it('opens one alert at 90', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('airHumidityPct', [90, 91]);

    expect(await listAlerts(context)).toMatchObject([
      { metric: 'airHumidityPct', bound: 'high', value: 90, limit: 85, status: 'open' },
    ]);
  });

  it('sends a push that names the greenhouse, value and limit', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('airHumidityPct', [90]);

    expect(context.pushSender.sentPushes).toEqual([
      {
        tokens: [{ platform: 'android', token: 'owner-token' }],
        title: 'Air too humid: 90\u00A0%',
        body: 'Melon House · maximum is 85\u00A0%',
        data: { greenhouseId: GREENHOUSE_ID },
      },
    ]);
  });

  it('resolves the alert at 80', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('airHumidityPct', [90, 80]);

    expect(await listAlerts(context)).toMatchObject([
      { status: 'resolved', resolvedAt: NOW + 6 * MINUTE_MS },
    ]);
  });
});

describe('alerts from readings', () => {
  it('sends one push when the value oscillates around the limit', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('airHumidityPct', [85.1, 84.9, 85.1, 84.9]);

    expect(listPushTitles(context)).toEqual(['Air too humid: 85.1\u00A0%']);
  });

  it('stores the repeats of an oscillating value as one group', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('airHumidityPct', [85.1, 84.9, 85.1, 84.9]);

    expect(groupRepeatedAlerts(await listAlerts(context))).toMatchObject([
      { alerts: [{ status: 'resolved' }, { status: 'resolved' }] },
    ]);
  });

  it.each([
    [[90, 90, 90, 90], 0],
    [[90, 90, 90, 90, 90], 1],
    [[90, 90, 80, 90, 90], 0],
  ])('with a delay of 10 minutes, the values %j open %d alerts', async (values, expected) => {
    const { context, sendValues } = await createAlertFixture({ delayMin: 10 });

    await sendValues('airHumidityPct', values);

    expect(await listAlerts(context)).toHaveLength(expected);
  });

  it('opens a new alert after the previous one has resolved', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('airHumidityPct', [85.1, 84.9, 85.1]);

    expect(await listAlerts(context)).toMatchObject([{ status: 'resolved' }, { status: 'open' }]);
  });

  it('does not resolve the alert of one device with the reading of another', async () => {
    const { context, device, sendValues } = await createAlertFixture();
    const otherDevice = await addPairedDevice(context, { id: 'B2B2B2B2' });
    await sendValues('airHumidityPct', [90]);

    await otherDevice.sendReading({ airHumidityPct: 60 });

    expect(await listAlerts(context)).toMatchObject([
      { deviceId: device.deviceId, status: 'open' },
    ]);
  });

  it('yields one alert and one push for the same message 20 times at once', async () => {
    const { context, device } = await createAlertFixture();
    context.advanceTime(3 * MINUTE_MS);

    await Promise.all(Array.from({ length: 20 }, () => device.sendReading({ airHumidityPct: 90 })));

    expect(await listAlerts(context)).toHaveLength(1);
    expect(context.pushSender.sentPushes).toHaveLength(1);
  });

  it('opens no alert for a high value inside two hours of buffered readings', async () => {
    const { context, device } = await createAlertFixture();
    context.advanceTime(120 * MINUTE_MS);
    const rows = Array.from({ length: 40 }, (_, index) => ({
      ts: NOW + (index + 1) * 3 * MINUTE_MS,
      airHumidityPct: index === 38 ? 95 : 70,
    }));

    const { body } = await device.sendBatch(rows);

    expect(body.storedCount).toBe(40);
    expect(await listAlerts(context)).toEqual([]);
  });

  it.each([
    ['00:00', 0],
    ['12:00', 1],
  ])('with a daytime minimum of 5,000 lux, 0 lux at %s opens %d alerts', async (time, expected) => {
    const { context, device } = await createAlertFixture({
      metric: 'lightLux',
      min: 5000,
      max: null,
      nightLimits: { min: null, max: null },
    });
    context.now = Date.parse(`2027-01-12T${time}+07:00`);

    await device.sendReading({ lightLux: 0 });

    expect(await listAlerts(context)).toHaveLength(expected);
  });

  it('pushes one sensor fault after three nulls', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('soilMoisturePct', [null, null, null, null]);

    expect(listPushTitles(context)).toEqual(['Check the soil moisture sensor']);
  });

  it('resolves a sensor fault on the next valid value', async () => {
    const { context, sendValues } = await createAlertFixture();

    await sendValues('soilMoisturePct', [null, null, null, 50]);

    expect(await listAlerts(context)).toMatchObject([{ kind: 'sensorFault', status: 'resolved' }]);
  });
});
