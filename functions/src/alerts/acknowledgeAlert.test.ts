import { buildAlert } from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';
import { acknowledgeAllAlerts, createAlertFixture, listAlerts } from '@/test/server/alerts';
import { createTestContext } from '@/test/server/testContext';

const alertId = 'alert';

async function createContextWithAlert(overrides: Parameters<typeof buildAlert>[0] = {}) {
  const context = await createTestContext();
  await context.setDocument('alerts', buildAlert({ id: alertId, ...overrides }));
  return context;
}

describe('acknowledgeAlert', () => {
  it('records which Operator acknowledged, and when', async () => {
    const context = await createContextWithAlert();
    const operator = await context.addMember('operator');

    await context.callFunction('acknowledgeAlert', { alertId }, operator);

    expect(await listAlerts(context)).toMatchObject([
      { status: 'acknowledged', ackBy: 'operator', ackByName: 'Test operator', ackAt: NOW },
    ]);
  });

  it('refuses a Viewer', async () => {
    const context = await createContextWithAlert();
    const viewer = await context.addMember('viewer');

    const call = context.callFunction('acknowledgeAlert', { alertId }, viewer);

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('logs the cause once when the call is repeated', async () => {
    const context = await createContextWithAlert();

    await context.callFunction('acknowledgeAlert', { alertId });
    await context.callFunction('acknowledgeAlert', { alertId });

    const logEntries = await context.listDocuments('logEntries');
    expect(logEntries.map(({ detail }) => detail)).toEqual([
      { kind: 'threshold', bound: 'high', metric: 'airTempC', value: 34.6, limit: 34 },
    ]);
  });

  it('leaves a resolved alert resolved', async () => {
    const context = await createContextWithAlert({ status: 'resolved', resolvedAt: NOW });

    await context.callFunction('acknowledgeAlert', { alertId });

    expect(await listAlerts(context)).toMatchObject([{ status: 'resolved', ackBy: null }]);
  });

  it.each([
    [95, 'acknowledged'],
    [80, 'resolved'],
  ])('followed by a humidity of %d leaves one alert, which is %s', async (value, status) => {
    const { context, sendValues } = await createAlertFixture();
    await sendValues('airHumidityPct', [90]);
    await acknowledgeAllAlerts(context);

    await sendValues('airHumidityPct', [value]);

    expect(await listAlerts(context)).toMatchObject([{ status, ackBy: 'owner' }]);
  });
});
