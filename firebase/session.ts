import type { DocumentPath, DocumentQuery } from './documentQuery';

export function buildUserPath(userId: string): DocumentPath<'users'> {
  return { collectionName: 'users', documentId: userId };
}

export function buildOwnMembershipsQuery(userId: string): DocumentQuery<'memberships'> {
  return { collectionName: 'memberships', filters: [['userId', '==', userId]] };
}

export function buildOrganisationPath(orgId: string): DocumentPath<'organisations'> {
  return { collectionName: 'organisations', documentId: orgId };
}
