import { getMembershipId, type Invite } from '@/domain/teams/types';
import { DAY_MS } from '@/domain/time';
import { buildMembership, buildOrganisation, buildUser, NOW } from '@/test/builders/organisation';
import { buildInvite } from '@/test/builders/teams';

import type { FarmIdentity } from './types';

const INVITES: Partial<Invite>[] = [
  { email: 'student@example.com' },
  { email: 'researcher@example.com', role: 'manager', expiresAt: NOW - DAY_MS },
  { email: 'intern@example.com', role: 'operator', status: 'declined' },
];

/** The Owner's membership is the first. */
export function buildTeamDocuments({ orgId, owner, viewer, locale, translateName }: FarmIdentity) {
  const members = [
    { role: 'owner', userId: owner.userId, name: 'Demo Owner' },
    { role: 'manager', userId: `${orgId}-manager`, name: 'Demo Manager' },
    { role: 'operator', userId: `${orgId}-operator`, name: 'Demo Operator' },
    { role: 'viewer', userId: viewer.userId, name: 'Demo Viewer' },
  ] as const;
  const sender = { orgId, invitedBy: owner.userId, invitedByName: owner.displayName };
  return {
    organisations: [buildOrganisation({ id: orgId, name: translateName('Demo Farm') })],
    users: [owner, viewer].map(({ userId, email, displayName }) =>
      buildUser({ id: userId, email, displayName, locale }),
    ),
    memberships: members.map(({ role, userId, name }) =>
      buildMembership({
        id: getMembershipId(orgId, userId),
        orgId,
        userId,
        role,
        greenhouseIds: role === 'operator' ? [`${orgId}0`, `${orgId}1`] : [],
        displayName: translateName(name),
        email: `${role}@example.com`,
      }),
    ),
    invites: INVITES.map((invite, index) =>
      buildInvite({ ...invite, ...sender, id: `${orgId}-invite-${index}` }),
    ),
  };
}
