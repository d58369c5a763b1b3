import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { isLastOwner } from '@/domain/teams/memberships';
import type { Membership } from '@/domain/teams/types';
import { useCallable, type CallResult } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

import { createAccessDraft, parseAccessDraft, type AccessDraft } from './accessDraft';
import { GreenhouseAccessField, RoleField } from './AccessFields';
import { formatAccessError } from './accessText';
import { LastOwnerDialog } from './LastOwnerDialog';
import { RevokedInvitesNotice } from './RevokedInvitesNotice';
import type { Team } from './useTeam';

export type MemberDialogStep = 'edit' | 'remove';

interface MemberDialogProps {
  member: Membership;
  team: Team;
  initialStep: MemberDialogStep;
  onDismiss: () => void;
}

/** Both steps render a ConfirmDialog at the root, so that iOS presents a single modal. */
export function MemberDialog({
  member,
  team,
  initialStep,
  onDismiss,
}: MemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { membership, organisation } = useMemberSession();
  const updateMember = useCallable('updateMember', { showsErrorToast: false });
  const removeMember = useCallable('removeMember', { showsErrorToast: false });
  const [step, setStep] = useState(initialStep);
  const [draft, setDraft] = useState(() => createAccessDraft(member));
  const [errorMessage, setErrorMessage] = useState<string>();
  const { orgId, userId, displayName: name } = member;
  const isCurrentUser = member.id === membership.id;

  function changeStep(nextStep: MemberDialogStep): void {
    setErrorMessage(undefined);
    setStep(nextStep);
  }

  function changeDraft(nextDraft: AccessDraft): void {
    setErrorMessage(undefined);
    setDraft(nextDraft);
  }

  function handleResult(result: CallResult<null>, successMessage: string): void {
    if (result.status === 'failure') setErrorMessage(t(`errors.${result.reason}`));
    if (result.status !== 'success') return;
    onDismiss();
    showToast({ message: successMessage });
  }

  async function saveAccess(): Promise<void> {
    const parsed = parseAccessDraft(draft, team.greenhouses);
    if (parsed.status === 'invalid') return setErrorMessage(formatAccessError(t, parsed.error));
    const result = await updateMember.call({ orgId, userId, ...parsed.access });
    handleResult(result, t('members.edit.saved', { name }));
  }

  async function confirmRemoval(): Promise<void> {
    handleResult(await removeMember.call({ orgId, userId }), t('members.removal.done', { name }));
  }

  if (isLastOwner(member, team.members)) return <LastOwnerDialog onDismiss={onDismiss} />;

  const commonProps = {
    visible: true,
    confirmDisabled: !isOnline,
    error: isOnline ? errorMessage : t('errors.offline'),
  };

  if (step === 'remove') {
    return (
      <ConfirmDialog
        {...commonProps}
        destructive
        title={t('members.removal.title', { name })}
        message={t(isCurrentUser ? 'members.removal.ownMessage' : 'members.removal.message', {
          organisation: organisation.name,
        })}
        confirmLabel={t('common.remove')}
        onConfirm={confirmRemoval}
        onDismiss={initialStep === 'remove' ? onDismiss : () => changeStep('edit')}
      >
        <RevokedInvitesNotice member={member} invites={team.invites} />
      </ConfirmDialog>
    );
  }

  const isDemotion = member.role === 'owner' && draft.role !== 'owner';
  return (
    <ConfirmDialog
      {...commonProps}
      title={name}
      confirmLabel={t('common.save')}
      onConfirm={saveAccess}
      onDismiss={onDismiss}
    >
      <View style={styles.identity}>
        <Text selectable variant="bodySmall" color="textSecondary" style={styles.email}>
          {member.email}
        </Text>
        <Button
          variant="destructiveText"
          compact
          icon="person-remove"
          label={t('common.remove')}
          aria-label={t('members.removal.open')}
          disabled={!isOnline || updateMember.isPending}
          onPress={() => changeStep('remove')}
        />
      </View>
      <RoleField value={draft} onChange={changeDraft} />
      {isDemotion && isCurrentUser && (
        <Notice kind="warning" message={t('members.edit.ownDemotion')} />
      )}
      {isDemotion && <RevokedInvitesNotice member={member} invites={team.invites} />}
      <GreenhouseAccessField value={draft} onChange={changeDraft} greenhouses={team.greenhouses} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  email: { flexGrow: 1, maxWidth: '100%' },
});
