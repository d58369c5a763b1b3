import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { BackendError } from '@/firebase/backendError';
import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import {
  buildMembership,
  buildOrganisation,
  NOW,
  OTHER_ORG_ID,
} from '@/test/builders/organisation';

import { DeleteAccountDialog } from './DeleteAccountDialog';

async function openDialog() {
  const app = await renderApp('/settings', { role: 'viewer' });
  await pressButton(/Delete account/);
  return app;
}

/** The user is a Viewer of the active organisation and the last Owner of Hill Farm. */
async function openDialogAsLastOwner() {
  const app = await renderApp('/settings', {
    documents: {
      organisations: [
        buildOrganisation(),
        buildOrganisation({ id: OTHER_ORG_ID, name: 'Hill Farm' }),
      ],
      memberships: [
        buildMembership({ role: 'viewer' }),
        buildMembership({ id: 'hill-farm-owner', orgId: OTHER_ORG_ID, createdAt: NOW + 1 }),
      ],
    },
  });
  await pressButton(/Delete account/);
  return app;
}

async function submitPassword(password: string) {
  fillFields({ 'Your password': password });
  await pressButton('Delete');
}

describe('DeleteAccountDialog', () => {
  it('deletes the account after it checks the password', async () => {
    const app = await openDialog();

    await submitPassword('correct password');

    expect(app.backend.auth.reauthenticate).toHaveBeenCalledWith('correct password');
    expect(app.backend.listCallInputs('deleteAccount')).toEqual([{}]);
  });

  it('signs out after the deletion', async () => {
    const app = await openDialog();

    await submitPassword('correct password');

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('deletes nothing when the password is wrong', async () => {
    const app = await openDialog();
    app.backend.auth.reauthenticate.mockRejectedValue(new BackendError('wrongCredentials'));

    await submitPassword('wrong password');

    expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
    expect(app.backend.listCallInputs('deleteAccount')).toEqual([]);
  });

  it('accepts the correct password after a wrong one', async () => {
    const app = await openDialog();
    app.backend.auth.reauthenticate.mockRejectedValueOnce(new BackendError('wrongCredentials'));
    await submitPassword('wrong password');

    await submitPassword('correct password');

    expect(app.backend.listCallInputs('deleteAccount')).toEqual([{}]);
  });

  it('requires the password', async () => {
    await openDialog();

    await pressButton('Delete');

    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('shows the reason when the server refuses', async () => {
    const app = await openDialog();
    app.backend.setCallFailure('deleteAccount', 'lastOwner');

    await submitPassword('correct password');

    expect(screen.getByText(/An organisation needs an Owner/)).toBeOnTheScreen();
  });

  it('stays signed in when the server refuses', async () => {
    const app = await openDialog();
    app.backend.setCallFailure('deleteAccount', 'lastOwner');

    await submitPassword('correct password');

    expect(app.backend.auth.signOut).not.toHaveBeenCalled();
  });

  it('deletes an account that has no organisation', async () => {
    const app = await renderApp('/welcome', {
      documents: { memberships: [] },
      routes: { welcome: () => <DeleteAccountDialog onDismiss={jest.fn()} /> },
    });

    await submitPassword('correct password');

    expect(app.backend.listCallInputs('deleteAccount')).toEqual([{}]);
  });

  it("opens the Users screen of the last Owner's organisation", async () => {
    const app = await openDialogAsLastOwner();

    await pressButton('Choose a new Owner');

    expect(app.getPathname()).toBe('/users');
    expect(screen.getByText('Test owner (you)')).toBeOnTheScreen();
  });

  it("deletes the last Owner's organisation instead of the active one", async () => {
    const app = await openDialogAsLastOwner();

    await pressButton('Delete organisation');
    await pressControl('checkbox', /I understand/);
    await pressButton('Delete');

    expect(app.backend.listCallInputs('deleteOrganisation')).toEqual([{ orgId: OTHER_ORG_ID }]);
  });

  it('confirms the deletion of the organisation in the same modal', async () => {
    await openDialogAsLastOwner();

    await pressButton('Delete organisation');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('asks for the password once the user is no longer a last Owner', async () => {
    const app = await openDialogAsLastOwner();
    expect(screen.queryByLabelText('Your password')).toBeNull();

    await app.deleteDocument('memberships', 'hill-farm-owner');

    expect(screen.getByLabelText('Your password')).toBeOnTheScreen();
  });
});
