import { act } from '@testing-library/react-native';

import { usePushRegistration } from '@/hooks/usePushRegistration';
import { createDeferred } from '@/test/app/createDeferred';
import { buildAccount } from '@/test/app/createFakeAuth';
import { PUSH_TOKEN } from '@/test/app/createFakePushGateway';
import { pressButton } from '@/test/app/interactions';
import { advanceTime, suspendApp } from '@/test/app/phone';
import { renderAppHook, renderShell } from '@/test/app/renderShell';

function renderWithPermission() {
  return renderShell('/', { pushPermission: 'granted', windowWidth: 1024 });
}

describe('registration', () => {
  it('does not ask for the permission at launch', async () => {
    const app = await renderShell('/');
    expect(app.pushGateway.requestPermission).not.toHaveBeenCalled();
  });

  it('sends the token once when the permission is already granted', async () => {
    const app = await renderWithPermission();
    await suspendApp(60_000);
    expect(app.backend.listCallInputs('registerPushToken')).toEqual([PUSH_TOKEN]);
  });

  it('sends the token when the user grants the prompt', async () => {
    const app = await renderAppHook(usePushRegistration);
    await act(() => app.getResult().requestPermission());
    expect(app.backend.listCallInputs('registerPushToken')).toEqual([PUSH_TOKEN]);
  });

  it('sends the token on return from the system settings', async () => {
    const app = await renderShell('/', { pushPermission: 'denied' });
    app.pushGateway.setPermission('granted');
    await suspendApp(5_000);
    expect(app.backend.listCallInputs('registerPushToken')).toEqual([PUSH_TOKEN]);
  });

  it('sends the token again 30 seconds after a failure', async () => {
    const app = await renderShell('/', {
      pushPermission: 'granted',
      setUp: ({ backend }) => backend.setCallFailure('registerPushToken', 'serverUnavailable'),
    });
    await advanceTime(30_000);
    expect(app.backend.listCallInputs('registerPushToken')).toEqual([PUSH_TOKEN, PUSH_TOKEN]);
  });

  it('sends a changed token', async () => {
    const app = await renderWithPermission();
    const newToken = { ...PUSH_TOKEN, token: 'new-token' };
    await act(async () => app.pushGateway.emitTokenChange(newToken));
    expect(app.backend.listCallInputs('registerPushToken')).toEqual([PUSH_TOKEN, newToken]);
  });
});

describe('sign-out', () => {
  it('removes the token from the server', async () => {
    const app = await renderWithPermission();
    await pressButton('Sign out');
    expect(app.backend.listCallInputs('unregisterPushToken')).toEqual([PUSH_TOKEN]);
  });

  it('finishes after 5 seconds when the server does not answer', async () => {
    const app = await renderWithPermission();
    app.backend.setCallResult('unregisterPushToken', createDeferred<null>().promise);
    await pressButton('Sign out');
    await advanceTime(5_000);
    expect(app.getPathname()).toBe('/sign-in');
  });

  it('invalidates the token on the phone when offline', async () => {
    const app = await renderWithPermission();
    await app.setIsConnected(false);
    await pressButton('Sign out');
    expect(app.pushGateway.unregister).toHaveBeenCalledTimes(1);
  });

  it('repeats a failed invalidation until it succeeds', async () => {
    const app = await renderWithPermission();
    app.pushGateway.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await pressButton('Sign out');
    await advanceTime(120_000);
    expect(app.pushGateway.unregister).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a failed invalidation after the next sign-in', async () => {
    const app = await renderWithPermission();
    app.pushGateway.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await pressButton('Sign out');
    await act(async () => app.backend.auth.setAccount(buildAccount()));
    await advanceTime(120_000);
    expect(app.pushGateway.unregister).toHaveBeenCalledTimes(1);
  });
});

describe('a notification tap', () => {
  it('opens its greenhouse', async () => {
    const app = await renderShell('/');
    await act(async () => app.pushGateway.emitTap({ greenhouseId: 'melon-house' }));
    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });

  it('opens its greenhouse from a cold start', async () => {
    const app = await renderShell('/', {
      setUp: ({ pushGateway }) => pushGateway.emitTap({ greenhouseId: 'melon-house' }),
    });
    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });
});
