import { getMembershipId } from '@/domain/teams/types';
import { buildCommand, EQUIPMENT_ID } from '@/test/builders/control';
import { buildMembership, ORG_ID } from '@/test/builders/organisation';
import { buildLogEntry, INVITE_ID } from '@/test/builders/teams';

import { CALLABLE_TABLE } from './callableTable';
import { getOutcome } from './callers';
import { createClientEnvironment, type ClientEnvironment } from './clientEnvironment';
import { createSecurityContext } from './securityContext';

let environment: ClientEnvironment;
beforeAll(async () => {
  environment = await createClientEnvironment();
});
afterAll(() => environment.closeClients());

describe.each(['manager', 'operator', 'viewer', 'restrictedMember'] as const)('%s', (userId) => {
  const ownerAccess = { role: 'owner' as const, greenhouseIds: [] };

  it('cannot raise their own role with a direct write', async () => {
    const path = `memberships/${getMembershipId(ORG_ID, userId)}`;

    const request = environment.getClient(userId).doc(path).update(ownerAccess);

    expect(await getOutcome(request)).toBe('permission-denied');
  });

  it('cannot raise their own role with updateMember', async () => {
    const input = { orgId: ORG_ID, userId, ...ownerAccess };

    const request = environment.context.callAs(userId, 'updateMember', input);

    expect(await getOutcome(request)).toBe('permission-denied');
  });
});

describe('an invited user', () => {
  it('cannot write their own Membership', async () => {
    const id = getMembershipId(ORG_ID, 'student');
    const reference = environment.getClient('student').doc(`memberships/${id}`);

    const request = reference.set(buildMembership({ id, userId: 'student', role: 'viewer' }));

    expect(await getOutcome(request)).toBe('permission-denied');
  });

  it('cannot choose a role when accepting', async () => {
    const input = { inviteId: INVITE_ID, role: 'owner' };

    const request = environment.context.callAs('student', 'acceptInvite', input);

    expect(await getOutcome(request)).toBe('invalid-argument');
  });

  it.each([
    [true, 'allowed'],
    [false, 'permission-denied'],
  ])('accepting with isEmailVerified %s is %s', async (isEmailVerified, expected) => {
    const context = await createSecurityContext();
    const caller = { ...context.buildCaller('student'), isEmailVerified };

    const request = context.callFunction('acceptInvite', { inviteId: INVITE_ID }, caller);

    expect(await getOutcome(request)).toBe(expected);
  });
});

describe('a Viewer', () => {
  it('cannot switch equipment by writing its state', async () => {
    const reference = environment.getClient('viewer').doc(`equipment/${EQUIPMENT_ID}`);

    expect(await getOutcome(reference.update({ state: 'on' }))).toBe('permission-denied');
  });

  it('cannot switch equipment by writing a command', async () => {
    const command = buildCommand({ issuedBy: 'viewer' });

    const request = environment.getClient('viewer').doc(`commands/${command.id}`).set(command);

    expect(await getOutcome(request)).toBe('permission-denied');
  });
});

describe('an Owner', () => {
  it('finds no pairing code or bcrypt hash in a Device document', async () => {
    const { input } = CALLABLE_TABLE.createDevice;
    const { deviceId, pairingCode } = await environment.context.callAs(
      'owner',
      'createDevice',
      input,
    );

    const snapshot = await environment.getClient('owner').doc(`devices/${deviceId}`).get();

    expect(JSON.stringify(snapshot.data())).not.toMatch(new RegExp(`${pairingCode}|[$]2[aby][$]`));
  });

  it('cannot attribute their own log entry to another user', async () => {
    const entry = buildLogEntry({ action: 'createOrganisation', detail: {} });
    await environment.context.setDocument('logEntries', entry);
    const reference = environment.getClient('owner').doc(`logEntries/${entry.id}`);

    expect(await getOutcome(reference.update({ userId: 'manager' }))).toBe('permission-denied');
  });
});
