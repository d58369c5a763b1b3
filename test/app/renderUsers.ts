import type { Role } from '@/domain/permissions';
import { getMembershipId, type Membership } from '@/domain/teams/types';
import {
  buildGreenhouse,
  buildMembership,
  ORG_ID,
  OTHER_GREENHOUSE_ID,
} from '@/test/builders/organisation';

import type { DocumentsByCollection } from './FakeBackend';
import { renderShell } from './renderShell';

export function buildMember(userId: string, role: Role, overrides: Partial<Membership> = {}) {
  return buildMembership({
    id: getMembershipId(ORG_ID, userId),
    userId,
    role,
    displayName: `Test ${userId}`,
    email: `${userId}@example.com`,
    ...overrides,
  });
}

/** Renders Users for the Owner of two greenhouses. `documents.memberships` are the other members. */
export function renderUsers({ memberships = [], ...documents }: DocumentsByCollection = {}) {
  const otherGreenhouse = buildGreenhouse({ id: OTHER_GREENHOUSE_ID, name: 'Orchid House' });
  return renderShell('/users', {
    documents: {
      greenhouses: [buildGreenhouse(), otherGreenhouse],
      memberships: [buildMembership(), ...memberships],
      ...documents,
    },
  });
}
