import { buildThresholdQueries, buildUnresolvedAlertQueries } from './alerts';
import { buildDeviceQueries } from './devices';
import { getSourceKey } from './documentQuery';
import { buildEquipmentQueries } from './equipment';
import { buildGreenhouseQueries } from './greenhouses';
import type { MemberScope } from './memberQueries';
import { buildOrganisationPath, buildOwnMembershipsQuery, buildUserPath } from './session';

/** The keys of the sources whose documents belong in the user's offline copy. */
export function listOfflineSourceKeys(userId: string, memberships: MemberScope[]): string[] {
  return [
    getSourceKey(buildUserPath(userId)),
    getSourceKey(buildOwnMembershipsQuery(userId)),
    ...memberships.flatMap((membership) => [
      getSourceKey(buildOrganisationPath(membership.orgId)),
      ...buildGreenhouseQueries(membership).map(getSourceKey),
      ...buildDeviceQueries(membership).map(getSourceKey),
      ...buildThresholdQueries(membership).map(getSourceKey),
      ...buildEquipmentQueries(membership).map(getSourceKey),
      ...buildUnresolvedAlertQueries(membership).map(getSourceKey),
    ]),
  ];
}
