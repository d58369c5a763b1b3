import { DocumentReference } from 'firebase-admin/firestore';

import { buildDevice } from '@/test/builders/devices';
import { listPushedTokens } from '@/test/server/alerts';
import { createTestContext, type TestContext } from '@/test/server/testContext';

import { openEquipmentFaultAlert } from '../alerts/equipmentFaultAlerts';
import { runTransaction } from '../core/transaction';
import { sendDuePushes } from './sendDuePushes';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => jest.restoreAllMocks());

function reportPumpFault() {
  return runTransaction(context.getRequestContext(), (transaction) =>
    openEquipmentFaultAlert(transaction, buildDevice(), { id: 'pump', name: 'Pump' }, 'off'),
  );
}

async function waitForOutboxEntry(): Promise<void> {
  const pendingPushes = await context.listDocuments('pendingPushes');
  if (pendingPushes.length === 0) await waitForOutboxEntry();
}

/** Runs `task` after the alert's commit and before the first attempt reads its rate limit. */
function delayRateLimitRead(task: () => unknown) {
  jest.spyOn(DocumentReference.prototype, 'get').mockImplementationOnce(async function (
    this: DocumentReference,
  ) {
    await waitForOutboxEntry();
    await task();
    return this.get();
  });
}

describe('a first push attempt with a slow read', () => {
  it('does not repeat a push that the job has sent meanwhile', async () => {
    delayRateLimitRead(() => sendDuePushes(context.getRequestContext()));

    await reportPumpFault();

    expect(listPushedTokens(context)).toEqual(['owner-token']);
  });

  it('takes no lease once its request has timed out', async () => {
    const controller = new AbortController();
    context.signal = controller.signal;
    delayRateLimitRead(() => controller.abort());

    await reportPumpFault();

    expect(await context.listDocuments('pushRateLimits')).toEqual([]);
  });
});
