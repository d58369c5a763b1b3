import type { CallableInput, CallableName } from '@/domain/callables';
import type { Role } from '@/domain/permissions';
import { createMembership } from '@/domain/teams/memberships';
import { createUser } from '@/domain/teams/users';
import { buildAlert } from '@/test/builders/alerts';
import { buildEquipment, buildSensorRule } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';
import {
  buildGreenhouse,
  buildOrganisation,
  NOW,
  ORG_ID,
  OTHER_GREENHOUSE_ID,
  OTHER_ORG_ID,
} from '@/test/builders/organisation';
import { buildInvite } from '@/test/builders/teams';
import { TestContext } from '@/test/server/testContext';

import { CALLABLE_TABLE } from './callableTable';
import type { CallerName } from './callers';

/** `secondOwner` keeps the last-Owner guard from refusing a call that the role permits. */
const MEMBERSHIP_ROWS: [userId: string, orgId: string, role: Role, greenhouseIds: string[]][] = [
  ['owner', ORG_ID, 'owner', []],
  ['manager', ORG_ID, 'manager', []],
  ['operator', ORG_ID, 'operator', []],
  ['viewer', ORG_ID, 'viewer', []],
  ['restrictedMember', ORG_ID, 'manager', [OTHER_GREENHOUSE_ID]],
  ['removedMember', ORG_ID, 'owner', []],
  ['otherOwner', OTHER_ORG_ID, 'owner', []],
  ['secondOwner', ORG_ID, 'owner', []],
  ['secondOwner', OTHER_ORG_ID, 'owner', []],
];

class SecurityContext extends TestContext {
  callAs<Name extends CallableName>(
    callerName: CallerName,
    callableName: Name,
    input: CallableInput<Name>,
  ) {
    const caller = callerName === 'signedOut' ? null : this.buildCaller(callerName);
    return this.callFunction(callableName, input, caller);
  }
}

/** Stores every caller, two greenhouses, and a device, a fan, a rule and an alert in the first. */
export async function createSecurityContext() {
  const context = new SecurityContext();
  const batch = context.firestore.batch();
  const addDocument = (collectionName: string, document: { id: string }) =>
    batch.set(context.firestore.collection(collectionName).doc(document.id), document);

  for (const [userId, orgId, role, greenhouseIds] of MEMBERSHIP_ROWS) {
    const user = createUser(userId, `${userId}@example.com`, {});
    addDocument('users', user);
    addDocument('memberships', createMembership(orgId, user, { role, greenhouseIds }, NOW));
  }
  addDocument('users', createUser('student', 'student@example.com', {}));
  addDocument('invites', buildInvite());
  addDocument('organisations', buildOrganisation());
  addDocument('organisations', buildOrganisation({ id: OTHER_ORG_ID }));
  addDocument('greenhouses', buildGreenhouse());
  addDocument('greenhouses', buildGreenhouse({ id: OTHER_GREENHOUSE_ID }));
  addDocument('devices', buildDevice());
  addDocument('equipment', buildEquipment());
  addDocument('rules', buildSensorRule());
  addDocument('alerts', buildAlert());
  await batch.commit();

  await context.callAs('owner', 'removeMember', { orgId: ORG_ID, userId: 'removedMember' });
  return context;
}

export async function createCallableContext(callableName: CallableName) {
  const context = await createSecurityContext();
  await CALLABLE_TABLE[callableName].addData?.(context);
  return context;
}
