import { act, screen } from '@testing-library/react-native';

import { BackendError } from '@/firebase/backendError';
import { createDeferred } from '@/test/app/createDeferred';
import { fillFields, pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderShell } from '@/test/app/renderShell';
import { buildMembership, buildUser } from '@/test/builders/organisation';

function renderSignUp() {
  return renderShell('/sign-up', { isSignedIn: false, documents: { users: [], memberships: [] } });
}

async function submitForm(overrides = {}) {
  fillFields({
    'Your name': ' Test  owner ',
    'Farm or school name': 'Test Farm',
    Email: 'Owner@example.com ',
    Password: '12345678',
    ...overrides,
  });
  await pressButton('Create account');
}

it('creates the account from the normalised values', async () => {
  const app = await renderSignUp();
  await submitForm();
  expect(app.backend.auth.signUp).toHaveBeenCalledWith(
    'owner@example.com',
    '12345678',
    'Test owner',
  );
});

it('creates the organisation', async () => {
  const app = await renderSignUp();
  await submitForm();
  expect(app.backend.listCallInputs('createOrganisation')).toEqual([
    { name: 'Test Farm', displayName: 'Test owner', locale: 'en', requestId: expect.any(String) },
  ]);
});

it('shows progress until the membership arrives', async () => {
  await renderSignUp();
  await submitForm();
  expect(screen.getByRole('button', { name: 'Create account' })).toBeBusy();
});

it('opens the Dashboard when the membership arrives', async () => {
  const app = await renderSignUp();
  await submitForm();
  await app.setDocuments({ users: [buildUser()], memberships: [buildMembership()] });
  expect(app.getPathname()).toBe('/');
});

it('opens /welcome when the organisation could not be created', async () => {
  const app = await renderSignUp();
  app.backend.setCallFailure('createOrganisation', 'serverUnavailable');
  await submitForm();
  expect(app.getPathname()).toBe('/welcome');
});

it('opens /welcome when the organisation name is empty', async () => {
  const app = await renderSignUp();
  await submitForm({ 'Farm or school name': ' ' });
  expect(app.getPathname()).toBe('/welcome');
});

describe('when the address has a pending invite', () => {
  async function signUpWithInvite() {
    const app = await renderSignUp();
    app.backend.setCallResult('listPendingInvites', {
      state: 'emailNotVerified',
      hasInvites: true,
    });
    await submitForm();
    return app;
  }

  it('creates no organisation', async () => {
    const app = await signUpWithInvite();
    expect(app.backend.listCallInputs('createOrganisation')).toEqual([]);
  });

  it('opens /welcome with the typed organisation name', async () => {
    const app = await signUpWithInvite();
    expect(app.getPathname()).toBe('/welcome');
    expect(app.getSearchParams()).toEqual({ organisationName: 'Test Farm' });
  });
});

it('rejects a password of seven characters beside its field', async () => {
  await renderSignUp();
  await submitForm({ Password: '1234567' });
  expect(screen.getByRole('alert')).toHaveTextContent(/at least 8 characters/);
});

it.each([
  ['emailInUse', /already has an account/],
  ['weakPassword', /too weak/],
] as const)('explains the failure %s', async (reason, expected) => {
  const app = await renderSignUp();
  app.backend.auth.signUp.mockRejectedValue(new BackendError(reason));
  await submitForm();
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

describe('when Retry finds the email in use', () => {
  async function timeOutFirstAttempt() {
    const app = await renderSignUp();
    const firstResponse = createDeferred();
    app.backend.auth.signUp
      .mockReturnValueOnce(firstResponse.promise)
      .mockRejectedValueOnce(new BackendError('emailInUse'));
    await submitForm();
    await advanceTime(15_000);
    return { app, firstResponse };
  }

  it('uses the same requestId as the late first attempt', async () => {
    const { app, firstResponse } = await timeOutFirstAttempt();

    await pressButton('Retry');
    await act(async () => firstResponse.resolve());

    const inputs = app.backend.listCallInputs('createOrganisation');
    expect(inputs).toHaveLength(2);
    expect(inputs[1]).toEqual(inputs[0]);
  });

  it('creates no second organisation for an account that already has one', async () => {
    const { app } = await timeOutFirstAttempt();
    await app.setDocuments({ users: [buildUser()], memberships: [buildMembership()] });

    await pressButton('Retry');

    expect(app.backend.listCallInputs('createOrganisation')).toEqual([]);
  });
});
