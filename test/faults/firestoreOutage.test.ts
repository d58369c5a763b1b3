import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { buildDeviceQueries } from '@/firebase/devices';
import { createDatabaseClient } from '@/firebase/sdk/databaseClient';
import { buildMembership } from '@/test/builders/organisation';
import { createControlFixture, type ControlFixture } from '@/test/server/control';
import { listReadings } from '@/test/server/readings';
import { subscribeToSnapshots } from '@/test/server/subscribeToSnapshots';

import { TcpProxy } from './TcpProxy';

jest.mock('firebase-functions/logger');
// The client SDK logs each lost connection.
setLogLevel('silent');

const REQUEST_TIMEOUT_MS = 50;
const proxy = new TcpProxy(String(process.env.FIRESTORE_EMULATOR_HOST));

let pump: ControlFixture;

beforeAll(async () => {
  await proxy.startServer();
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${proxy.port}`;
});
afterAll(() => proxy.stopServer());

beforeEach(async () => {
  pump = await createControlFixture('pump');
});

/** Firestore answers again only after the request has timed out. */
async function sendDuringOutage<Result>(sendRequest: () => Promise<Result>) {
  proxy.pauseTraffic();
  pump.context.signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  try {
    return await sendRequest();
  } finally {
    pump.context.signal = undefined;
    proxy.resumeTraffic();
  }
}

describe('a request that times out while Firestore is unreachable', () => {
  it('is answered with serverUnavailable by a callable', async () => {
    const result = sendDuringOutage(() => pump.switchEquipment('on'));

    await expect(result).rejects.toHaveProperty('details.reason', 'serverUnavailable');
  });

  it('is answered with 503 by the device API', async () => {
    expect(await sendDuringOutage(() => pump.device.sendReading())).toMatchObject({
      status: 503,
      body: { error: { code: 'serverUnavailable' } },
    });
  });

  it('does not start a pump when Firestore returns', async () => {
    const spy = jest.spyOn(pump.context.firestore, 'runTransaction');
    await expect(sendDuringOutage(() => pump.switchEquipment('on'))).rejects.toThrow();

    await Promise.allSettled(spy.mock.results.map(({ value }) => value));

    expect(await pump.listSwitches()).toEqual([]);
  });

  it('is stored once when the device retries', async () => {
    await sendDuringOutage(() => pump.device.sendReading());

    await pump.device.sendReading();

    expect(await listReadings(pump.context)).toHaveLength(1);
  });
});

describe('after its connection is dropped', () => {
  it("the app's listener receives the next reading without a new subscription", async () => {
    const app = initializeApp({ projectId: pump.context.projectId });
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, '127.0.0.1', proxy.port, { mockUserToken: 'owner' });
    const [query] = buildDeviceQueries(buildMembership());
    const waitForSnapshot = subscribeToSnapshots(createDatabaseClient(firestore), query);
    await waitForSnapshot(({ isFromCache }) => !isFromCache);
    proxy.dropConnections();

    await pump.sendNextReading({ airTempC: 31 });

    const [device] = await waitForSnapshot(
      ({ documents }) => documents[0]?.lastSeenAt === pump.context.now,
    );
    await deleteApp(app);
    expect(device?.latestReading).toMatchObject({ airTempC: 31 });
  });
});
