import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RenameDialog } from '@/components/RenameDialog';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberSession } from '@/hooks/useSession';

function DisplayNameDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useMemberSession();
  const { call, errorMessage } = useCallable('updateDisplayName', { showsErrorToast: false });
  return (
    <RenameDialog
      title={t('settings.profile.edit')}
      label={t('auth.displayName')}
      initialName={user.displayName}
      autoComplete="name"
      error={errorMessage}
      onSave={(displayName) => call({ displayName })}
      onDismiss={onDismiss}
    />
  );
}

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMemberSession();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Card style={styles.card}>
        <Avatar name={user.displayName} size={56} />
        <View style={styles.names}>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {user.email}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          color="primary"
          label={t('settings.profile.edit')}
          disabled={!isOnline}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {isEditing && <DisplayNameDialog onDismiss={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  names: { flex: 1 },
});
