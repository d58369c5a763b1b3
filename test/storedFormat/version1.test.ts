import { Timestamp } from 'firebase-admin/firestore';

import { summariseRuns } from '@/domain/control/equipment/equipmentRuns';
import { MINUTE_MS } from '@/domain/time';
import { DEVICE_ID } from '@/test/builders/devices';
import { GREENHOUSE_ID, NOW, ORG_ID } from '@/test/builders/organisation';
import { CODE_VERIFIER, INVITE_ID } from '@/test/builders/teams';
import { listUsedCollectionNames } from '@/test/security/listUsedCollectionNames';
import { listPushTitles } from '@/test/server/alerts';
import { ControlFixture } from '@/test/server/control';
import { TestDevice } from '@/test/server/devices';
import { exportAllPages, listHourlyAggregates } from '@/test/server/readings';
import { createNewAccountContext, getMembership } from '@/test/server/teams';
import type { TestContext } from '@/test/server/testContext';

// Deployed databases hold documents like these. If a test fails, migrate or accept the old format;
// do not edit the file.
import storedDocuments from './version1.json';

const SNAPSHOT_TIME = Date.parse('2027-01-11T05:09:00Z');

let context: TestContext;
let fan: ControlFixture;

beforeEach(async () => {
  context = await createNewAccountContext();
  context.now = SNAPSHOT_TIME;
  fan = new ControlFixture(
    context,
    new TestDevice(context, DEVICE_ID, 'test-device-secret'),
    'fan',
  );

  const batch = context.firestore.batch();
  for (const [collectionName, documents] of Object.entries(storedDocuments)) {
    for (const document of documents) {
      const ttlField = 'deleteAt' in document && {
        deleteAt: Timestamp.fromDate(new Date(document.deleteAt)),
      };
      batch.set(context.firestore.doc(`${collectionName}/${document.id}`), {
        ...document,
        ...ttlField,
      });
    }
  }
  await batch.commit();
});

describe('a database in format version 1', () => {
  it('has every collection', () => {
    expect(Object.keys(storedDocuments)).toEqual(listUsedCollectionNames());
  });

  it('exports its readings', async () => {
    const { csv } = await exportAllPages(context);

    expect(csv.split('\r\n').slice(1, -1)).toEqual([
      'Melon House,North controller,2027-01-11T12:03:00+07:00,33,70,55,6.4,1.82,52400',
      'Melon House,North controller,2027-01-11T12:06:00+07:00,29.5,70,55,,1.82,52400',
      'Melon House,North controller,2027-01-11T12:09:00+07:00,36,70,55,6.4,1.82,52400',
    ]);
  });

  it('continues its export without a second LogEntry', async () => {
    await exportAllPages(context, { requestId: 'request' });

    expect(await fan.listLogEntries('exportReadings')).toHaveLength(1);
  });

  it('yields its hourly aggregate', async () => {
    expect(await listHourlyAggregates(context)).toMatchObject([
      { hourStart: NOW, metrics: { airTempC: { count: 2, sum: 62.5, min: 29.5, max: 33 } } },
    ]);
  });

  it("yields the fan's finished run", async () => {
    const [equipment] = await context.listDocuments('equipment');
    const documents = await context.listDocuments('equipmentRuns');
    const range = { startTime: NOW, endTime: SNAPSHOT_TIME };

    expect(summariseRuns(equipment, documents, range, SNAPSHOT_TIME).periods).toEqual([
      { startTime: NOW + 3 * MINUTE_MS, endTime: NOW + 6 * MINUTE_MS },
    ]);
  });

  it('delivers its queued command to the paired device', async () => {
    const { commands } = await fan.pollCommands();

    expect(commands).toEqual([{ id: 'fan-3', channel: 1, action: 'on' }]);
  });

  it('releases its triggered rule', async () => {
    await fan.sendNextReading({ airTempC: 29 });

    expect(await fan.listSwitches()).toEqual(['on ruleTriggered', 'off ruleReleased']);
  });

  it.each([
    [36, 'open'],
    [35, 'resolved'],
  ])('leaves its alert at %d °C %s', async (airTempC, status) => {
    await fan.sendNextReading({ airTempC });

    expect(await context.listDocuments('alerts')).toMatchObject([{ status }]);
  });

  it('retries its failed push', async () => {
    await fan.runJobAfter(1);

    expect(listPushTitles(context)).toEqual(['Too hot: 36.0\u00A0°C']);
  });

  it('completes its pending deletion', async () => {
    await fan.runJobAfter(1);

    expect(await context.listDocuments('pendingDeletions')).toEqual([]);
  });

  it('limits the rate of test pushes', async () => {
    const result = context.callFunction('sendTestPush', {});

    await expect(result).rejects.toHaveProperty('details.reason', 'rateLimited');
  });

  it('returns the stored result of a repeated request', async () => {
    const result = await context.callFunction('createInvite', {
      orgId: ORG_ID,
      email: 'student@example.com',
      role: 'viewer',
      greenhouseIds: [GREENHOUSE_ID],
      requestId: 'request',
    });

    expect(result).toEqual({ inviteId: INVITE_ID });
  });

  it('accepts its invite', async () => {
    await context.auth.createUser({ uid: 'student' });

    await context.callFunction(
      'acceptInvite',
      { inviteId: INVITE_ID },
      context.buildCaller('student'),
    );

    expect(await getMembership(context, 'student')).toMatchObject({
      role: 'viewer',
      greenhouseIds: [GREENHOUSE_ID],
    });
  });

  it('exchanges its sign-in code', async () => {
    const input = { code: 'test-sign-in-code', codeVerifier: CODE_VERIFIER };

    expect(await context.callFunction('exchangeSignInCode', input, null)).toHaveProperty(
      'customToken',
    );
  });
});
