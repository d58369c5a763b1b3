import type { SwitchState } from '@/domain/control/types';
import { buildEquipmentFaultAlert } from '@/test/builders/alerts';
import { buildDevice } from '@/test/builders/devices';
import { acknowledgeAllAlerts, listAlerts, listPushTitles } from '@/test/server/alerts';
import { createTestContext, type TestContext } from '@/test/server/testContext';

import { runTransaction } from '../core/transaction';
import { openEquipmentFaultAlert, resolveEquipmentFaultAlerts } from './equipmentFaultAlerts';

const pump = { id: 'drip-pump', name: 'Drip pump' };

function reportPumpFault(context: TestContext, failedAction: SwitchState) {
  return runTransaction(context.getRequestContext(), (transaction) =>
    openEquipmentFaultAlert(transaction, buildDevice(), pump, failedAction),
  );
}

describe('openEquipmentFaultAlert', () => {
  it('pushes the failed action', async () => {
    const context = await createTestContext();

    await reportPumpFault(context, 'off');

    expect(context.pushSender.sentPushes).toMatchObject([
      { title: 'Drip pump did not turn off', body: 'Melon House · it may still be running' },
    ]);
  });

  it('keeps one alert when the same action fails again', async () => {
    const context = await createTestContext();
    await reportPumpFault(context, 'off');

    await reportPumpFault(context, 'off');

    expect(await listAlerts(context)).toMatchObject([{ status: 'open', failedAction: 'off' }]);
  });

  it('pushes a failed "off" at once after an acknowledged failed "on"', async () => {
    const context = await createTestContext();
    await reportPumpFault(context, 'on');
    await acknowledgeAllAlerts(context);

    await reportPumpFault(context, 'off');

    expect(listPushTitles(context)).toEqual([
      'Drip pump did not turn on',
      'Drip pump did not turn off',
    ]);
  });
});

describe('resolveEquipmentFaultAlerts', () => {
  it.each([
    [{ status: 'open' }, 'resolved'],
    [{ status: 'acknowledged' }, 'resolved'],
    [{ equipmentId: 'exhaust-fan' }, 'open'],
  ] as const)('leaves an alert with %j %s', async (overrides, status) => {
    const context = await createTestContext();
    await context.setDocument('alerts', buildEquipmentFaultAlert(overrides));

    await runTransaction(context.getRequestContext(), (transaction) =>
      resolveEquipmentFaultAlerts(transaction, pump),
    );

    expect(await listAlerts(context)).toMatchObject([{ status }]);
  });
});
