import type { Role } from '@/domain/permissions';

import { DEMO_LOGINS, DEMO_PASSWORD } from './demoLogins';
import type { DemoServer } from './DemoServer';

const INVITED_ROLES: Role[] = ['manager', 'operator', 'viewer'];

/** Creates the organisation with one member per role, and returns its ID. */
export async function seedTeam(server: DemoServer): Promise<string> {
  for (const { userId, email, displayName } of Object.values(DEMO_LOGINS)) {
    await server.services.auth.createUser({
      uid: userId,
      email,
      displayName,
      password: DEMO_PASSWORD,
      emailVerified: true,
    });
  }
  const { orgId } = await server.callFunction('owner', 'createOrganisation', {
    name: 'Demo Farm',
    displayName: DEMO_LOGINS.owner.displayName,
  });
  for (const role of INVITED_ROLES) {
    const { email, displayName } = DEMO_LOGINS[role];
    const { inviteId } = await server.callFunction('owner', 'createInvite', {
      orgId,
      email,
      role,
      greenhouseIds: [],
    });
    await server.callFunction(role, 'acceptInvite', { inviteId, displayName });
  }
  // With a recipient, pushes are printed even before anyone has signed in.
  await server.callFunction('owner', 'registerPushToken', {
    platform: 'android',
    token: 'demo-owner-phone',
  });
  return orgId;
}
