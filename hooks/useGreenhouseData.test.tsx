import { advanceTime } from '@/test/app/phone';
import { renderAppHook } from '@/test/app/renderShell';
import { buildDevice } from '@/test/builders/devices';
import { buildGreenhouse, buildMembership, NOW } from '@/test/builders/organisation';

import { getQueryData } from './queries/queryState';
import { useDevices, useDevicesIncludingRemoved, useGreenhouses } from './useGreenhouseData';

it('lists only the shared greenhouses that exist, oldest first', async () => {
  const greenhouses = ['a', 'b', 'c'].map((id, index) =>
    buildGreenhouse({ id, createdAt: -index }),
  );
  const app = await renderAppHook(useGreenhouses, {
    role: 'viewer',
    greenhouseIds: ['a', 'c', 'deleted'],
    documents: { greenhouses },
  });
  expect(getQueryData(app.getResult())).toMatchObject([{ id: 'c' }, { id: 'a' }]);
});

it.each([
  [useDevices, [{ id: 'ACTIVE' }]],
  [useDevicesIncludingRemoved, [{ id: 'ACTIVE' }, { id: 'REMOVED' }]],
])('%p returns %j', async (useDeviceList, expected) => {
  const devices = [buildDevice({ id: 'ACTIVE' }), buildDevice({ id: 'REMOVED', removedAt: NOW })];
  const app = await renderAppHook(() => useDeviceList('melon-house'), { documents: { devices } });
  expect(getQueryData(app.getResult())).toMatchObject(expected);
});

it("does not render for a reading of another greenhouse's device", async () => {
  const app = await renderAppHook(() => useDevices('melon-house'), {
    documents: { devices: [buildDevice()] },
  });
  const renderCount = app.getRenderCount();

  await app.setDocuments({ devices: [buildDevice({ id: 'OTHER', greenhouseId: 'orchid-house' })] });

  expect(app.getRenderCount()).toBe(renderCount);
});

it('stops the listener of a former access scope after 30 seconds', async () => {
  const app = await renderAppHook(useGreenhouses);
  await app.setDocuments({
    memberships: [buildMembership({ role: 'viewer', greenhouseIds: ['a'] })],
  });

  await advanceTime(30_000);

  expect(app.backend.listListeners('greenhouses')).toHaveLength(1);
});
