import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RenameDialog } from '@/components/RenameDialog';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberSession, usePermission } from '@/hooks/useSession';

import { DeleteOrganisationDialog } from './DeleteOrganisationDialog';
import { DeleteRow } from './DeleteRow';
import { LeaveOrganisationDialog } from './LeaveOrganisationDialog';
import { PendingInviteRows } from './PendingInviteRows';

function RenameOrganisationDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMemberSession();
  const { call, errorMessage } = useCallable('renameOrganisation', { showsErrorToast: false });
  return (
    <RenameDialog
      title={t('settings.organisation.rename')}
      label={t('settings.organisation.name')}
      initialName={organisation.name}
      error={errorMessage}
      onSave={(name) => call({ orgId: organisation.id, name })}
      onDismiss={onDismiss}
    />
  );
}

export function OrganisationSection(): ReactElement {
  const { t } = useTranslation();
  const { organisation, membership } = useMemberSession();
  const canManage = usePermission('manageOrganisation');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [openDialog, setOpenDialog] = useState<'rename' | 'leave' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <SectionHeader title={t('settings.organisation.title')} />
      <Card padded={false}>
        <ListRow
          leading={<IconBadge icon="business" />}
          title={organisation.name}
          subtitle={t('settings.organisation.role', { role: t(`common.roles.${membership.role}`) })}
          control={
            canManage && (
              <IconButton
                icon="create-outline"
                color="primary"
                label={`${t('settings.organisation.rename')}, ${organisation.name}`}
                disabled={!isOnline}
                onPress={() => setOpenDialog('rename')}
                style={styles.renameButton}
              />
            )
          }
        />
        <Divider inset />
        {/* Mounting again on return from an invite removes the row of one that was answered. */}
        {isFocused && <PendingInviteRows />}
        <ListRow
          leading={<IconBadge icon="add" />}
          title={t('settings.organisation.join')}
          onPress={() => router.navigate('/welcome')}
        />
        <Divider inset />
        <ListRow
          leading={<IconBadge icon="person-remove" tone="neutral" />}
          title={t('settings.leave.action')}
          disabled={!isOnline}
          onPress={() => setOpenDialog('leave')}
        />
        {canManage && (
          <DeleteRow
            title={t('settings.deleteOrganisation.action')}
            onPress={() => setOpenDialog('delete')}
          />
        )}
      </Card>
      {openDialog === 'rename' && <RenameOrganisationDialog onDismiss={closeDialog} />}
      {openDialog === 'leave' && <LeaveOrganisationDialog onDismiss={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteOrganisationDialog organisation={organisation} onDismiss={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  renameButton: { marginRight: -SPACING.md },
});
