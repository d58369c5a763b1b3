import type { ServerCollectionName } from '@/functions/src/core/collections';
import { buildUser, GREENHOUSE_ID, ORG_ID } from '@/test/builders/organisation';

import { MEMBERS, OWNER_ONLY, VIEWER_OR_ABOVE, type CallerName } from './callers';

export interface CollectionRow {
  /** Holds at least the fields that decide access. */
  document: { id: string };
  /** The equality filters of the list request. */
  filters: Record<string, string>;
  readers: readonly CallerName[];
  /** No row has creators or deleters. */
  updaters: readonly CallerName[];
}

function buildReadOnlyRow(
  readers: readonly CallerName[],
  fields: Record<string, string>,
): CollectionRow {
  return { document: { id: 'document', ...fields }, filters: fields, readers, updaters: [] };
}

const greenhouseFields = { orgId: ORG_ID, greenhouseId: GREENHOUSE_ID };
const greenhouseDataRow = buildReadOnlyRow(VIEWER_OR_ABOVE, greenhouseFields);

/** Has every field that would give the Owner access in another collection. */
const serverOnlyRow = buildReadOnlyRow([], { ...greenhouseFields, id: 'owner', userId: 'owner' });

export const COLLECTION_TABLE: Record<ServerCollectionName, CollectionRow> = {
  users: {
    document: buildUser({ id: 'viewer' }),
    filters: { id: 'viewer' },
    readers: ['viewer'],
    updaters: ['viewer'],
  },
  organisations: buildReadOnlyRow(MEMBERS, { id: ORG_ID }),
  memberships: buildReadOnlyRow(['owner', 'viewer'], { orgId: ORG_ID, userId: 'viewer' }),
  invites: buildReadOnlyRow(OWNER_ONLY, { orgId: ORG_ID, email: 'student@example.com' }),
  logEntries: buildReadOnlyRow(OWNER_ONLY, { orgId: ORG_ID, userId: 'manager' }),
  greenhouses: buildReadOnlyRow(VIEWER_OR_ABOVE, { orgId: ORG_ID, id: GREENHOUSE_ID }),

  alerts: greenhouseDataRow,
  commands: greenhouseDataRow,
  devices: greenhouseDataRow,
  equipment: greenhouseDataRow,
  equipmentRuns: greenhouseDataRow,
  hourlyReadings: greenhouseDataRow,
  readings: greenhouseDataRow,
  rules: greenhouseDataRow,
  thresholds: greenhouseDataRow,

  deviceCredentials: serverOnlyRow,
  exportSessions: serverOnlyRow,
  pendingDeletions: serverOnlyRow,
  pendingPushes: serverOnlyRow,
  pushRateLimits: serverOnlyRow,
  requestResults: serverOnlyRow,
  signInCodes: serverOnlyRow,
  testPushes: serverOnlyRow,
};
