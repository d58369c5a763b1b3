import { INVITE_LIFETIME_MS } from '@/domain/teams/limits';
import type { Invite, InviteSummary } from '@/domain/teams/types';
import type { LogEntry, LogEvent } from '@/domain/usageLog/types';

import { NOW, ORG_ID } from './organisation';

export const INVITE_ID = 'student-invite';

/** The example pair of RFC 7636, appendix B. */
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: INVITE_ID,
    orgId: ORG_ID,
    email: 'student@example.com',
    role: 'viewer',
    greenhouseIds: [],
    status: 'pending',
    invitedBy: 'owner',
    invitedByName: 'Test owner',
    createdAt: NOW,
    expiresAt: NOW + INVITE_LIFETIME_MS,
    ...overrides,
  };
}

export function buildInviteSummary(overrides: Partial<InviteSummary> = {}): InviteSummary {
  return {
    inviteId: INVITE_ID,
    orgId: ORG_ID,
    organisationName: 'Test Farm',
    invitedByName: 'Test owner',
    role: 'viewer',
    greenhouseNames: null,
    expiresAt: '2027-01-18T05:00:00.000Z',
    ...overrides,
  };
}

export function buildLogEntry(
  event: LogEvent,
  overrides: Partial<Omit<LogEntry, keyof LogEvent>> = {},
): LogEntry {
  return {
    id: 'log-entry',
    orgId: ORG_ID,
    userId: 'owner',
    userName: 'Test owner',
    greenhouseName: null,
    targetType: 'organisation',
    targetId: ORG_ID,
    targetName: 'Test Farm',
    ts: NOW,
    ...overrides,
    ...event,
  };
}
