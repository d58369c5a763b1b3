import type { ThresholdInput } from '@/domain/alerts/contract';
import type { DayHours } from '@/domain/greenhouses/types';
import { MINUTE_MS } from '@/domain/time';
import { GREENHOUSE_ID, ORG_ID } from '@/test/builders/organisation';
import { createAlertFixture, listAlerts, listPushTitles } from '@/test/server/alerts';
import { createTestContext, type TestContext } from '@/test/server/testContext';

const humidity = { metric: 'airHumidityPct', min: null, max: 85, enabled: true } as const;
const temperature = { metric: 'airTempC', min: -5, max: 34, enabled: true } as const;

function updateThresholds(context: TestContext, thresholds: ThresholdInput[], dayHours?: DayHours) {
  const input = { greenhouseId: GREENHOUSE_ID, thresholds, dayHours };
  return context.callFunction('updateThresholds', input);
}

describe('updateThresholds', () => {
  it('stores a threshold', async () => {
    const context = await createTestContext();

    await updateThresholds(context, [temperature]);

    expect(await context.listDocuments('thresholds')).toEqual([
      {
        ...temperature,
        id: 'melon-house_airTempC',
        orgId: ORG_ID,
        greenhouseId: GREENHOUSE_ID,
        nightLimits: null,
        delayMin: null,
      },
    ]);
  });

  it('keeps the stored night limits and delay when the input omits them', async () => {
    const optionalFields = { nightLimits: { min: null, max: 95 }, delayMin: 10 };
    const { context } = await createAlertFixture(optionalFields);

    await updateThresholds(context, [{ ...humidity, max: 80 }]);

    expect(await context.listDocuments('thresholds')).toMatchObject([
      { max: 80, ...optionalFields },
    ]);
  });

  it('accepts null for dayHours, which is how the client SDK encodes undefined', async () => {
    const context = await createTestContext();

    await updateThresholds(context, [temperature], null as never);

    expect(await context.listDocuments('thresholds')).toMatchObject([temperature]);
  });

  it('logs only the metrics that change', async () => {
    const { context } = await createAlertFixture();
    const emptyInput = { metric: 'soilPh', min: null, max: null, enabled: false } as const;

    await updateThresholds(context, [humidity, temperature, emptyInput]);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'updateThreshold', detail: { before: { max: null }, after: temperature } },
    ]);
  });

  it('stores and logs changed day hours', async () => {
    const context = await createTestContext();
    const dayHours = { from: '07:00', to: '17:30' };

    await updateThresholds(context, [], dayHours);

    expect(await context.listDocuments('greenhouses')).toMatchObject([{ dayHours }]);
    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'updateDayHours', detail: { before: { from: '06:00' }, after: dayHours } },
    ]);
  });
});

describe('a refused updateThresholds call', () => {
  it.each([
    [[{ ...temperature, min: 34 }], 'minNotBelowMax'],
    [[{ ...temperature, nightLimits: { min: 20, max: 19 } }], 'minNotBelowMax'],
    [[{ ...humidity, max: 101 }], 'invalidInput'],
    [[{ ...humidity, delayMin: -1 }], 'invalidInput'],
    [[humidity, humidity], 'invalidInput'],
  ])('for %j has the reason %s', async (thresholds, reason) => {
    const context = await createTestContext();

    await expect(updateThresholds(context, thresholds)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { reason },
    });
  });

  it('names day hours of zero length', async () => {
    const context = await createTestContext();

    const call = updateThresholds(context, [], { from: '06:00', to: '06:00' });

    await expect(call).rejects.toThrow('must have different values for from and to');
  });

  it('stores none of its valid thresholds', async () => {
    const context = await createTestContext();

    const call = updateThresholds(context, [temperature, { ...humidity, min: 90 }]);

    await expect(call).rejects.toThrow('minNotBelowMax');
    expect(await context.listDocuments('thresholds')).toEqual([]);
  });
});

describe('the immediate effect of updateThresholds', () => {
  it.each([
    [9 * MINUTE_MS - 1, ['Air too humid: 70\u00A0%']],
    [9 * MINUTE_MS + 1, []],
  ])('on a reading that is %d ms old is the pushes %j', async (ageMs, expected) => {
    const { context } = await createAlertFixture();
    context.advanceTime(ageMs);

    await updateThresholds(context, [{ ...humidity, max: 60 }]);

    expect(listPushTitles(context)).toEqual(expected);
  });

  it('is an alert that the next reading does not duplicate', async () => {
    const { context, sendValues } = await createAlertFixture();
    await updateThresholds(context, [{ ...humidity, max: 60 }]);

    await sendValues('airHumidityPct', [75]);

    expect(await listAlerts(context)).toMatchObject([{ value: 70, status: 'open' }]);
  });

  it.each([
    ['a wider limit', 'resolved', { ...humidity, max: 95 }],
    ['a limit that is still exceeded', 'open', { ...humidity, max: 88 }],
    ['another metric', 'open', temperature],
  ])('with %s leaves an alert %s', async (_description, status, input) => {
    const { context, sendValues } = await createAlertFixture();
    await sendValues('airHumidityPct', [90]);

    await updateThresholds(context, [input]);

    expect(await listAlerts(context)).toMatchObject([{ status }]);
  });

  it('with enabled false resolves the alert, even without a fresh reading', async () => {
    const { context, sendValues } = await createAlertFixture();
    await sendValues('airHumidityPct', [90]);
    context.advanceTime(60 * MINUTE_MS);

    await updateThresholds(context, [{ ...humidity, enabled: false }]);

    expect(await listAlerts(context)).toMatchObject([{ status: 'resolved' }]);
  });

  it('uses the new day hours', async () => {
    const { context } = await createAlertFixture({ nightLimits: { min: null, max: 60 } });

    await updateThresholds(context, [], { from: '22:00', to: '10:00' });

    expect(await listAlerts(context)).toMatchObject([{ value: 70, limit: 60 }]);
  });
});
