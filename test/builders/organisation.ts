import { DEFAULT_DAY_HOURS, type Greenhouse } from '@/domain/greenhouses/types';
import {
  getMembershipId,
  type Membership,
  type Organisation,
  type User,
} from '@/domain/teams/types';

/** Monday 12:00 in Bangkok. */
export const NOW = Date.parse('2027-01-11T05:00:00Z');
export const ORG_ID = 'test-organisation';
export const GREENHOUSE_ID = 'melon-house';
export const OTHER_ORG_ID = 'other-organisation';
export const OTHER_GREENHOUSE_ID = 'orchid-house';

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return { id: ORG_ID, name: 'Test Farm', createdAt: NOW, ...overrides };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'owner',
    email: 'owner@example.com',
    displayName: 'Test owner',
    locale: 'en',
    notificationsEnabled: true,
    pushTokens: [],
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: getMembershipId(ORG_ID, 'owner'),
    orgId: ORG_ID,
    userId: 'owner',
    role: 'owner',
    greenhouseIds: [],
    displayName: 'Test owner',
    email: 'owner@example.com',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildGreenhouse(overrides: Partial<Greenhouse> = {}): Greenhouse {
  return {
    id: GREENHOUSE_ID,
    orgId: ORG_ID,
    name: 'Melon House',
    type: 'soil',
    timezone: 'Asia/Bangkok',
    dayHours: DEFAULT_DAY_HOURS,
    createdAt: NOW,
    ...overrides,
  };
}
