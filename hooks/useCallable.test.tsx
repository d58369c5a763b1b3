import { act, screen } from '@testing-library/react-native';

import { createDeferred } from '@/test/app/createDeferred';
import { advanceTime } from '@/test/app/phone';
import { renderAppHook } from '@/test/app/renderShell';

import { useCallable } from './useCallable';

async function renderSwitchAction() {
  const app = await renderAppHook(() => useCallable('switchEquipment'));
  const results: unknown[] = [];
  return {
    ...app,
    results,
    switchPumpOn: () =>
      act(async () => {
        const call = app.getResult().call({ equipmentId: 'pump', action: 'on' });
        void call.then((result) => results.push(result));
      }),
    listRequestIds: () =>
      app.backend.listCallInputs('switchEquipment').map(({ requestId }) => requestId),
  };
}

it('returns the output', async () => {
  const app = await renderSwitchAction();
  app.backend.setCallResult('switchEquipment', { commandId: 'command' });
  await app.switchPumpOn();
  expect(app.results).toEqual([{ status: 'success', output: { commandId: 'command' } }]);
});

it('is pending until the server answers', async () => {
  const app = await renderSwitchAction();
  app.backend.setCallResult('switchEquipment', createDeferred<never>().promise);
  await app.switchPumpOn();
  expect(app.getResult().isPending).toBe(true);
});

it('sends a double tap once', async () => {
  const app = await renderSwitchAction();
  app.backend.setCallResult('switchEquipment', createDeferred<never>().promise);
  await app.switchPumpOn();
  await app.switchPumpOn();
  expect(app.listRequestIds()).toHaveLength(1);
});

it('uses a new requestId after a success', async () => {
  const app = await renderSwitchAction();
  await app.switchPumpOn();
  await app.switchPumpOn();
  expect(new Set(app.listRequestIds()).size).toBe(2);
});

it.each([
  [299_999, 1],
  [300_000, 2],
])('a retry %i ms after a failure makes %i distinct requestIds', async (delayMs, expected) => {
  const app = await renderSwitchAction();
  app.backend.setCallFailure('switchEquipment', 'serverUnavailable');
  await app.switchPumpOn();
  await advanceTime(delayMs);

  await app.switchPumpOn();

  expect(new Set(app.listRequestIds()).size).toBe(expected);
});

it('adds no requestId for a callable that has none', async () => {
  const app = await renderAppHook(() => useCallable('acknowledgeAlert'));
  await act(() => app.getResult().call({ alertId: 'alert' }));
  expect(app.backend.listCallInputs('acknowledgeAlert')).toEqual([{ alertId: 'alert' }]);
});

it('shows the reason of a refusal in a toast', async () => {
  const app = await renderSwitchAction();
  app.backend.setCallFailure('switchEquipment', 'permissionDenied');
  await app.switchPumpOn();
  expect(screen.getByText(/Access was refused/)).toBeOnTheScreen();
});

describe('while offline', () => {
  it('fails with a translated message', async () => {
    const app = await renderSwitchAction();
    await app.setIsConnected(false);
    await app.switchPumpOn();
    expect(app.getResult().errorMessage).toBe('No internet connection');
  });

  it('sends nothing, even after the connection returns', async () => {
    const app = await renderSwitchAction();
    await app.setIsConnected(false);
    await app.switchPumpOn();
    await app.setIsConnected(true);
    expect(app.listRequestIds()).toEqual([]);
  });
});
