import { buildAlert, buildEquipmentFaultAlert, buildOfflineAlert } from '@/test/builders/alerts';
import { createAlertFixture, listAlerts } from '@/test/server/alerts';

describe('removing a device', () => {
  it.each([
    ['its acknowledged alert', 'resolved', buildOfflineAlert({ status: 'acknowledged' })],
    ['its equipment fault', 'resolved', buildEquipmentFaultAlert()],
    ['the alert of another device', 'open', buildAlert({ deviceId: 'B2B2B2B2' })],
  ])('leaves %s %s', async (_description, status, alert) => {
    const { context, device } = await createAlertFixture();
    await context.setDocument('alerts', alert);

    await context.callFunction('removeDevice', { deviceId: device.deviceId });

    expect(await listAlerts(context)).toMatchObject([{ status }]);
  });
});
