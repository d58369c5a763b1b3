import type { DocumentQuery } from './documentQuery';

/** Only an Owner of the organisation can run these queries. */
export function buildMembershipsQuery(orgId: string): DocumentQuery<'memberships'> {
  return { collectionName: 'memberships', filters: [['orgId', '==', orgId]] };
}

/** Includes expired invites, whose stored status is still `pending`. */
export function buildUnacceptedInvitesQuery(orgId: string): DocumentQuery<'invites'> {
  return {
    collectionName: 'invites',
    filters: [
      ['orgId', '==', orgId],
      ['status', 'in', ['pending', 'declined']],
    ],
  };
}
