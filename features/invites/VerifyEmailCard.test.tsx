import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { BackendError } from '@/firebase/backendError';
import { buildAccount } from '@/test/app/createFakeAuth';
import type { FakeBackend } from '@/test/app/FakeBackend';
import { pressButton } from '@/test/app/interactions';
import { advanceTime, suspendApp } from '@/test/app/phone';
import { renderShell } from '@/test/app/renderShell';
import { buildInviteSummary } from '@/test/builders/teams';

function renderUnverified(setUpBackend?: (backend: FakeBackend) => void) {
  return renderShell('/invite', {
    setUp: ({ backend }) => {
      backend.auth.setAccount(buildAccount({ userId: 'student', isEmailVerified: false }));
      backend.setCallResult('listPendingInvites', { state: 'emailNotVerified', hasInvites: true });
      setUpBackend?.(backend);
    },
  });
}

/** As in Firebase, the server sees the verification only after the ID token is refreshed. */
function verifyEmail(backend: FakeBackend) {
  backend.auth.reloadAccount.mockImplementation(async () => {
    const invites = [buildInviteSummary()];
    backend.setCallResult('listPendingInvites', { state: 'emailVerified', invites });
    return buildAccount({ userId: 'student' });
  });
}

it('sends one email, however long the screen stays open', async () => {
  const app = await renderUnverified();
  await advanceTime(MINUTE_MS);
  await suspendApp(MINUTE_MS);
  expect(app.backend.auth.sendVerificationEmail.mock.calls).toEqual([['en']]);
});

it('sends no email when only the ID token was out of date', async () => {
  const app = await renderUnverified(verifyEmail);
  expect(app.backend.auth.sendVerificationEmail).not.toHaveBeenCalled();
});

it('sends the email again on request', async () => {
  const app = await renderUnverified();
  await pressButton('Send the email again');
  expect(app.backend.auth.sendVerificationEmail).toHaveBeenCalledTimes(2);
});

it('explains an email that was not sent', async () => {
  await renderUnverified(({ auth }) =>
    auth.sendVerificationEmail.mockRejectedValue(new BackendError('tooManyAttempts')),
  );
  expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
});

it.each([
  ['on return to the app', () => suspendApp(1000)],
  ['within 5 seconds', () => advanceTime(5000)],
  ['on request', () => pressButton('I have opened the link')],
])('detects the verification %s', async (_trigger, triggerCheck) => {
  const app = await renderUnverified();
  verifyEmail(app.backend);
  await triggerCheck();
  expect(screen.getByRole('heading', { name: 'Join Test Farm' })).toBeOnTheScreen();
});

it('says when the link has not been opened', async () => {
  await renderUnverified();
  await pressButton('I have opened the link');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not verified yet/);
});

it('stops polling after 15 minutes', async () => {
  const app = await renderUnverified();
  await advanceTime(15 * MINUTE_MS);
  app.backend.auth.reloadAccount.mockClear();
  await advanceTime(MINUTE_MS);
  expect(app.backend.auth.reloadAccount).not.toHaveBeenCalled();
});
