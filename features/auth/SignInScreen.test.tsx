import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Account } from '@/firebase/backend';
import { BackendError } from '@/firebase/backendError';
import { createDeferred } from '@/test/app/createDeferred';
import { buildAccount } from '@/test/app/createFakeAuth';
import { fillFields, pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderShell } from '@/test/app/renderShell';

function renderSignedOut(url = '/') {
  return renderShell(url, { isSignedIn: false });
}

async function submitCredentials(email = 'owner@example.com') {
  fillFields({ Email: email, Password: ' secret password' });
  await pressButton('Sign in');
}

async function startSlowSignIn() {
  const app = await renderSignedOut();
  const response = createDeferred<Account>();
  app.backend.auth.signIn.mockReturnValueOnce(response.promise);
  await submitCredentials();
  return { app, response };
}

it('opens the Dashboard after sign-in', async () => {
  const app = await renderSignedOut();
  await submitCredentials();
  expect(app.getPathname()).toBe('/');
});

it('opens the deep link, with its parameters, after sign-in', async () => {
  const app = await renderSignedOut('/greenhouses/melon-house?metric=soilPh');
  await submitCredentials();
  expect(app.getPathname()).toBe('/greenhouses/melon-house');
  expect(app.getSearchParams()).toEqual({ greenhouseId: 'melon-house', metric: 'soilPh' });
});

it('opens a link that arrived while Sign in was open', async () => {
  const app = await renderSignedOut();
  await act(async () => router.navigate('/greenhouses/melon-house'));
  await submitCredentials();
  expect(app.getPathname()).toBe('/greenhouses/melon-house');
});

it('normalises the email and leaves the password as typed', async () => {
  const app = await renderSignedOut();
  await submitCredentials(' Owner@Example.COM ');
  expect(app.backend.auth.signIn).toHaveBeenCalledWith('owner@example.com', ' secret password');
});

it('shows an error beside each empty field', async () => {
  await renderSignedOut();
  await pressButton('Sign in');
  expect(screen.getByText('Enter an email address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

it.each([
  ['offline', 'No internet connection'],
  ['wrongCredentials', 'Wrong email or password.'],
  ['accountDisabled', 'This account has been disabled. Contact your administrator.'],
  ['tooManyAttempts', 'Too many attempts. Wait a few minutes and try again.'],
] as const)('explains the failure %s', async (reason, expected) => {
  const app = await renderSignedOut();
  app.backend.auth.signIn.mockRejectedValue(new BackendError(reason));
  await submitCredentials();
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

describe('when the server is slow', () => {
  it('shows progress for 15 seconds', async () => {
    await startSlowSignIn();
    await advanceTime(14_999);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('then signs in through Retry', async () => {
    const { app } = await startSlowSignIn();
    await advanceTime(15_000);
    await pressButton('Retry');
    expect(app.getPathname()).toBe('/');
  });

  it('accepts a success that arrives after the timeout', async () => {
    const { app } = await startSlowSignIn();
    await advanceTime(20_000);
    await act(async () => app.backend.auth.setAccount(buildAccount()));
    expect(app.getPathname()).toBe('/');
  });

  it('ignores the failure of the first attempt during the retry', async () => {
    const { app, response } = await startSlowSignIn();
    await advanceTime(15_000);
    app.backend.auth.signIn.mockReturnValueOnce(createDeferred<Account>().promise);
    await pressButton('Retry');

    await act(async () => response.reject(new BackendError('offline')));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });
});
