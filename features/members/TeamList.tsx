import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/navigation/ScreenBody';
import type { Invite } from '@/domain/teams/types';

import { InviteRow } from './InviteRow';
import { InvitesHeader } from './InvitesHeader';
import { MemberDialog } from './MemberDialog';
import { MemberRow, type MemberSelection } from './MemberRow';
import { RevokeInviteDialog } from './RevokeInviteDialog';
import { TeamFilterBar } from './TeamFilterBar';
import { buildTeamListItems, EMPTY_FILTER, type TeamListItem } from './teamListItems';
import type { Team } from './useTeam';

interface TeamListProps {
  team: Team;
  inviteAction: ButtonProps;
}

export function TeamList({ team, inviteAction }: TeamListProps): ReactElement {
  const { t } = useTranslation();
  const { members, invites, greenhouses } = team;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selection, setSelection] = useState<MemberSelection | null>(null);
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite | null>(null);
  const selectedMember = members.find(({ id }) => id === selection?.membershipId);
  // A member who rejoins has the same ID, which would otherwise reopen the dialog.
  if (selection !== null && selectedMember === undefined) setSelection(null);

  function renderItem({ item }: { item: TeamListItem }): ReactElement {
    switch (item.kind) {
      case 'member':
        return <MemberRow member={item.member} greenhouses={greenhouses} onSelect={setSelection} />;
      case 'invitesHeader':
        return <InvitesHeader invites={invites} />;
      case 'invite':
        return (
          <InviteRow invite={item.invite} greenhouses={greenhouses} onRevoke={setInviteToRevoke} />
        );
    }
  }

  return (
    <>
      <ScreenList
        width="list"
        refreshable
        header={<TeamFilterBar team={team} filter={filter} onChange={setFilter} />}
        data={buildTeamListItems(team, filter)}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="primary"
            title={t('members.filter.noMatchTitle')}
            message={t('members.filter.noMatchMessage')}
            action={{
              label: t('members.filter.clear'),
              variant: 'outline',
              onPress: () => setFilter(EMPTY_FILTER),
            }}
          />
        }
        ListFooterComponent={
          members.length + invites.length === 1 ? (
            <EmptyState
              icon="people-outline"
              title={t('members.empty.title')}
              message={t('members.empty.message')}
              action={inviteAction}
            />
          ) : null
        }
      />
      {selection && selectedMember && (
        <MemberDialog
          member={selectedMember}
          team={team}
          initialStep={selection.step}
          onDismiss={() => setSelection(null)}
        />
      )}
      {inviteToRevoke && (
        <RevokeInviteDialog invite={inviteToRevoke} onDismiss={() => setInviteToRevoke(null)} />
      )}
    </>
  );
}
