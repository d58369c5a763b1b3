import { advanceTime, suspendApp } from '@/test/app/phone';
import { renderAppHook } from '@/test/app/renderShell';
import { NOW } from '@/test/builders/organisation';

import { useNow } from './useNow';

function renderWithServerTime(time: number, responseDelayMs = 0) {
  const response = { serverTime: new Date(time).toISOString() };
  return renderAppHook(useNow, {
    setUp: ({ backend }) =>
      backend.setCallHandler(
        'getServerTime',
        () => new Promise((resolve) => setTimeout(() => resolve(response), responseDelayMs)),
      ),
  });
}

it('ticks every 10 seconds', async () => {
  const app = await renderAppHook(useNow);
  await advanceTime(25_000);
  expect(app.getResult()).toBe(NOW + 20_000);
});

it('is current on return from the background', async () => {
  const app = await renderAppHook(useNow);
  await suspendApp(7_200_000);
  expect(app.getResult()).toBe(NOW + 7_200_000);
});

it.each([600_000, -600_000])("follows a server %i ms from the phone's clock", async (offsetMs) => {
  const app = await renderWithServerTime(NOW + offsetMs);
  await advanceTime(0);
  expect(app.getResult()).toBe(NOW + offsetMs);
});

it('does not shift a correct clock when the server answers slowly', async () => {
  const app = await renderWithServerTime(NOW + 7_000, 8_000);
  await advanceTime(10_000);
  expect(app.getResult()).toBe(NOW + 10_000);
});

it('keeps the correction after a cold start in airplane mode', async () => {
  const app = await renderWithServerTime(NOW + 600_000);
  await advanceTime(0);
  await app.restart('/', { isConnected: false });
  expect(app.getResult()).toBe(NOW + 600_000);
});
