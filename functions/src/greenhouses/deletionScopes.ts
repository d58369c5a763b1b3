import type { GreenhouseDocument, OrganisationDocument } from '@/domain/documents';

import type { ServerCollectionName, ServerDocuments } from '../core/collections';

type DeletionScope<Document> = Document extends GreenhouseDocument
  ? 'greenhouse'
  : Document extends OrganisationDocument
    ? 'organisation'
    : 'none';

type DataCollectionName = Exclude<ServerCollectionName, 'pendingDeletions'>;

/**
 * Whether a collection's documents are deleted with their greenhouse or their organisation. The
 * scope follows from the document's type, so a missing or wrong entry does not compile.
 */
const DELETION_SCOPES: { [Name in DataCollectionName]: DeletionScope<ServerDocuments[Name]> } = {
  devices: 'greenhouse',
  deviceCredentials: 'greenhouse',
  equipment: 'greenhouse',
  equipmentRuns: 'greenhouse',
  rules: 'greenhouse',
  commands: 'greenhouse',
  thresholds: 'greenhouse',
  alerts: 'greenhouse',
  pendingPushes: 'greenhouse',
  pushRateLimits: 'greenhouse',
  readings: 'greenhouse',
  hourlyReadings: 'greenhouse',
  greenhouses: 'organisation',
  memberships: 'organisation',
  invites: 'organisation',
  logEntries: 'organisation',
  organisations: 'none',
  users: 'none',
  exportSessions: 'none',
  requestResults: 'none',
  signInCodes: 'none',
  testPushes: 'none',
};

const COLLECTION_NAMES = Object.keys(DELETION_SCOPES) as DataCollectionName[];

/** The collections whose documents have a `greenhouseId`. */
export const GREENHOUSE_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name) => DELETION_SCOPES[name] === 'greenhouse',
);

/** The collections whose documents have an `orgId`. */
export const ORGANISATION_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name) => DELETION_SCOPES[name] !== 'none',
);
