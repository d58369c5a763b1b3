import { screen } from '@testing-library/react-native';

import { BackendError } from '@/firebase/backendError';
import { fillFields, pressButton } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';

async function openPasswordReset() {
  const app = await renderShell('/sign-in', { isSignedIn: false });
  fillFields({ Email: ' Owner+farm@example.com' });
  await pressButton('Forgot password?');
  return app;
}

it('sends the link to the email that was typed on Sign in', async () => {
  const app = await openPasswordReset();
  await pressButton('Send link');
  expect(app.backend.auth.sendPasswordResetEmail).toHaveBeenCalledWith(
    'owner+farm@example.com',
    'en',
  );
});

it('confirms an unknown email in the same way as a known one', async () => {
  const app = await openPasswordReset();
  app.backend.auth.sendPasswordResetEmail.mockRejectedValue(new BackendError('wrongCredentials'));
  await pressButton('Send link');
  expect(screen.getByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
});

it('says when there is no connection', async () => {
  const app = await openPasswordReset();
  app.backend.auth.sendPasswordResetEmail.mockRejectedValue(new BackendError('offline'));
  await pressButton('Send link');
  expect(screen.getByRole('alert')).toHaveTextContent('No internet connection');
});

it('returns to Sign in', async () => {
  const app = await openPasswordReset();
  await pressButton('Back to sign in');
  expect(app.getPathname()).toBe('/sign-in');
});
