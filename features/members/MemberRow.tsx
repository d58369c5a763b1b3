import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentCard } from '@/components/AccentCard';
import { Avatar } from '@/components/Avatar';
import { SwipeableRow } from '@/components/SwipeableRow';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { Membership } from '@/domain/teams/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMembership } from '@/hooks/useSession';

import { ROLE_STYLES } from './AccessSummary';
import type { MemberDialogStep } from './MemberDialog';
import { TeamRow } from './TeamRow';

export interface MemberSelection {
  membershipId: string;
  step: MemberDialogStep;
}

interface MemberRowProps {
  member: Membership;
  greenhouses: Greenhouse[];
  onSelect: (selection: MemberSelection) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  greenhouses,
  onSelect,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCurrentUser = useMembership().id === member.id;
  const { id: membershipId, displayName: name } = member;

  return (
    <SwipeableRow
      disabled={!isOnline}
      action={{
        label: t('common.remove'),
        icon: 'person-remove',
        destructive: true,
        onPress: () => onSelect({ membershipId, step: 'remove' }),
      }}
    >
      <AccentCard tone={ROLE_STYLES[member.role].tone} padded={false}>
        <TeamRow
          leading={<Avatar name={name} />}
          title={isCurrentUser ? t('members.ownName', { name }) : name}
          subtitle={member.email}
          access={member}
          greenhouses={greenhouses}
          onPress={() => onSelect({ membershipId, step: 'edit' })}
        />
      </AccentCard>
    </SwipeableRow>
  );
});
