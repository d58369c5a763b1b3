import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentCard } from '@/components/AccentCard';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Text } from '@/components/Text';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { Membership } from '@/domain/teams/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMembership } from '@/hooks/useSession';

import { AccessSummary, ROLE_STYLES } from './AccessSummary';
import type { MemberDialogStep } from './MemberDialog';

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
        <ListRow
          leading={<Avatar name={name} />}
          title={isCurrentUser ? t('members.ownName', { name }) : name}
          subtitle={
            <>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {member.email}
              </Text>
              <AccessSummary access={member} greenhouses={greenhouses} />
            </>
          }
          onPress={() => onSelect({ membershipId, step: 'edit' })}
        />
      </AccentCard>
    </SwipeableRow>
  );
});
