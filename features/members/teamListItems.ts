import { matchesSearch } from '@/components/options';
import type { Invite, Membership } from '@/domain/teams/types';

import type { Team } from './useTeam';

export interface TeamFilter {
  section: 'all' | 'members' | 'invites';
  query: string;
}

export const EMPTY_FILTER: TeamFilter = { section: 'all', query: '' };

export type TeamListItem = { key: string } & (
  | { kind: 'member'; member: Membership }
  | { kind: 'invitesHeader' }
  | { kind: 'invite'; invite: Invite }
);

export function buildTeamListItems(team: Team, { section, query }: TeamFilter): TeamListItem[] {
  const memberItems = (section === 'invites' ? [] : team.members)
    .filter(({ displayName, email }) => matchesSearch(`${displayName} ${email}`, query))
    .map((member): TeamListItem => ({ key: member.id, kind: 'member', member }));
  const inviteItems = (section === 'members' ? [] : team.invites)
    .filter(({ email }) => matchesSearch(email, query))
    .map((invite): TeamListItem => ({ key: invite.id, kind: 'invite', invite }));

  if (inviteItems.length === 0) return memberItems;
  return [...memberItems, { key: 'invitesHeader', kind: 'invitesHeader' }, ...inviteItems];
}
