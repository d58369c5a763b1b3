import { screen } from '@testing-library/react-native';

import { BackendError, type FailureReason } from '@/firebase/backendError';
import { createDeferred } from '@/test/app/createDeferred';
import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderUsers } from '@/test/app/renderUsers';
import { ORG_ID } from '@/test/builders/organisation';

async function fillForm(emailText: string, reasonsByEmail: Record<string, FailureReason> = {}) {
  const app = await renderUsers();
  app.backend.setCallHandler('createInvite', ({ email }) => {
    const reason = reasonsByEmail[email];
    if (reason !== undefined) throw new BackendError(reason);
    return { inviteId: 'new-invite' };
  });
  await pressButton('Invite');
  fillFields({ 'Email addresses': emailText });
  return app;
}

function submitForm() {
  return pressButton(/^Create/);
}

function buildEmailText(count: number) {
  return Array.from({ length: count }, (_, index) => `student${index}@example.com`).join('\n');
}

it('creates an invite with the chosen role and greenhouse', async () => {
  const app = await fillForm('a@example.com');
  await pressControl('radio', /Operator/);
  await pressControl('radio', 'Only some');
  await pressControl('checkbox', 'Orchid House');
  await submitForm();
  expect(app.backend.listCallInputs('createInvite')).toMatchObject([
    { orgId: ORG_ID, email: 'a@example.com', role: 'operator', greenhouseIds: ['orchid-house'] },
  ]);
});

it('invites each distinct address of a pasted list', async () => {
  const app = await fillForm('Student A <A@example.com>; b@example.com\na@example.com');
  await pressButton('Create 2 invites');
  expect(app.backend.listCallInputs('createInvite')).toMatchObject([
    { email: 'a@example.com' },
    { email: 'b@example.com' },
  ]);
});

it('previews the entries that are not addresses', async () => {
  await fillForm('a@example.com\nb.example.com');
  expect(screen.getByText('1 address · 1 not recognised: b.example.com')).toBeOnTheScreen();
});

it.each([
  ['Enter an email address.', ' '],
  ['Enter an email address like name@example.com.', 'student'],
  ['Invite up to 200 people at a time.', buildEmailText(201)],
])('shows "%s" beside the field', async (expected, emailText) => {
  await fillForm(emailText);
  await submitForm();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('refuses to invite to an empty selection of greenhouses', async () => {
  const app = await fillForm('a@example.com');
  await pressControl('radio', 'Only some');
  await submitForm();
  expect(screen.getByText('Choose at least one greenhouse.')).toBeOnTheScreen();
  expect(app.backend.listCallInputs('createInvite')).toEqual([]);
});

it('sends four requests at a time', async () => {
  const app = await fillForm(buildEmailText(10));
  app.backend.setCallResult('createInvite', createDeferred<{ inviteId: string }>().promise);
  await submitForm();
  expect(app.backend.listCallInputs('createInvite')).toHaveLength(4);
});

it.each([
  [1, /app\.example\.com\/invite\/new-invite$/],
  [10, /app\.example\.com\/invite$/],
])('offers one message for %i invites', async (count, expectedLink) => {
  await fillForm(buildEmailText(count));
  await submitForm();
  expect(screen.getByText(expectedLink)).toBeOnTheScreen();
});

it.each([
  ['alreadyMember', /Already a member/],
  ['alreadyInvited', /Already invited/],
  ['memberLimitReached', /This organisation is full/],
] as const)('explains the result %s', async (reason, expected) => {
  await fillForm('a@example.com, b@example.com', { 'b@example.com': reason });
  await submitForm();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('after a partial failure', () => {
  async function editFailedEntries() {
    await fillForm('a@example.com\nb@example.com\nc.example.com', {
      'b@example.com': 'serverUnavailable',
    });
    await pressControl('radio', 'Only some');
    await pressControl('checkbox', 'Orchid House');
    await submitForm();
    await pressButton('Edit and try again');
  }

  it('returns to the form with only the failed entries', async () => {
    await editFailedEntries();
    expect(screen.getByLabelText('Email addresses')).toHaveProp(
      'value',
      'c.example.com\nb@example.com',
    );
  });

  it('keeps the chosen greenhouses', async () => {
    await editFailedEntries();
    expect(screen.getByRole('checkbox', { name: 'Orchid House' })).toBeChecked();
  });

  it('offers one message for the invites of both attempts', async () => {
    await editFailedEntries();
    fillFields({ 'Email addresses': 'c@example.com' });
    await submitForm();
    expect(screen.getByRole('heading', { name: '2 invites are ready' })).toBeOnTheScreen();
  });
});

it('asks before discarding typed addresses', async () => {
  await fillForm('a@example.com');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('returns to Users with Done', async () => {
  const app = await fillForm('a@example.com');
  await submitForm();
  await pressButton('Done');
  expect(app.getPathname()).toBe('/users');
});
