import { DEVICE_ID } from '@/test/builders/devices';
import { GREENHOUSE_ID, ORG_ID, OTHER_GREENHOUSE_ID } from '@/test/builders/organisation';
import { buildInvite, INVITE_ID } from '@/test/builders/teams';
import { createAlertFixture, listPushedTokens } from '@/test/server/alerts';

import { CALLABLE_TABLE } from './callableTable';
import { getOutcome, type CallerName } from './callers';
import { createClientEnvironment, type ClientEnvironment } from './clientEnvironment';

let environment: ClientEnvironment;
beforeEach(async () => {
  environment = await createClientEnvironment();
});
afterEach(() => environment.closeClients());

function getDeviceReadOutcome(callerName: CallerName) {
  return getOutcome(environment.getClient(callerName).doc(`devices/${DEVICE_ID}`).get());
}

describe('a removed member', () => {
  const removal = { orgId: ORG_ID, userId: 'viewer' };

  it('loses read access within the same session', async () => {
    const outcomeBefore = await getDeviceReadOutcome('viewer');

    await environment.context.callAs('owner', 'removeMember', removal);

    const outcomeAfter = await getDeviceReadOutcome('viewer');
    expect([outcomeBefore, outcomeAfter]).toEqual(['allowed', 'permission-denied']);
  });

  it('is notified through an open listener on their Memberships', async () => {
    const memberships = environment.getClient('viewer').collection('memberships');

    const changeType = await new Promise((resolve, reject) => {
      memberships.where('userId', '==', 'viewer').onSnapshot((snapshot) => {
        const [change] = snapshot.docChanges();
        if (change?.type !== 'added') resolve(change?.type);
        else environment.context.callAs('owner', 'removeMember', removal).catch(reject);
      }, reject);
    });

    expect(changeType).toBe('removed');
  });

  it('gets no push for the next alert', async () => {
    const { context, sendValues } = await createAlertFixture();
    const pushTokens = [{ platform: 'ios' as const, token: 'viewer-token' }];
    await context.addMember('viewer', { user: { pushTokens } });
    await context.callFunction('removeMember', removal);

    await sendValues('airHumidityPct', [90]);

    expect(listPushedTokens(context)).toEqual(['owner-token']);
  });

  it('cannot rejoin with the invite that they accepted', async () => {
    const { context } = environment;
    await context.callAs('student', 'acceptInvite', { inviteId: INVITE_ID });
    await context.callAs('owner', 'removeMember', { orgId: ORG_ID, userId: 'student' });

    const result = context.callAs('student', 'acceptInvite', { inviteId: INVITE_ID });

    await expect(result).rejects.toHaveProperty('details.reason', 'inviteAccepted');
  });
});

describe("deleting a user's only greenhouse", () => {
  const deletion = { greenhouseId: OTHER_GREENHOUSE_ID };

  it('gives a member no read access to another greenhouse', async () => {
    await environment.context.callAs('owner', 'deleteGreenhouse', deletion);

    expect(await getDeviceReadOutcome('restrictedMember')).toBe('permission-denied');
  });

  it('gives a member no control of another greenhouse', async () => {
    const { input } = CALLABLE_TABLE.switchEquipment;
    await environment.context.callAs('owner', 'deleteGreenhouse', deletion);

    const request = environment.context.callAs('restrictedMember', 'switchEquipment', input);

    expect(await getOutcome(request)).toBe('permission-denied');
  });

  it.each([
    [OTHER_GREENHOUSE_ID, 'permission-denied'],
    [GREENHOUSE_ID, 'allowed'],
  ])('leaves a read after accepting an invite to %s %s', async (greenhouseId, expected) => {
    const { context } = environment;
    await context.setDocument('invites', buildInvite({ greenhouseIds: [greenhouseId] }));
    await context.callAs('owner', 'deleteGreenhouse', deletion);

    await context.callAs('student', 'acceptInvite', { inviteId: INVITE_ID });

    expect(await getDeviceReadOutcome('student')).toBe(expected);
  });

  it('makes the greenhouse read as missing', async () => {
    const client = environment.getClient('restrictedMember');
    await environment.context.callAs('owner', 'deleteGreenhouse', deletion);

    const snapshot = await client.doc(`greenhouses/${OTHER_GREENHOUSE_ID}`).get();

    expect(snapshot.exists).toBe(false);
  });
});
