import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { DeleteAccountRow } from '@/features/settings/DeleteAccountRow';
import { useAccountName } from '@/hooks/useAccountName';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

import { useJoinContext } from './useJoinContext';

export function AccountCard({ showsDeletion }: { showsDeletion: boolean }): ReactElement {
  const { t } = useTranslation();
  const { account } = useJoinContext();
  const name = useAccountName(account);
  const { status } = useSession();
  const { signOut } = useSignOut();
  const isLargeText = useIsLargeText();
  const signOutButton = (
    <Button variant="text" compact label={t('navigation.signOut')} onPress={signOut} />
  );

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={account.email}
        control={!isLargeText && signOutButton}
      />
      {isLargeText && (
        <>
          <Divider inset />
          {signOutButton}
        </>
      )}
      {status === 'member' && (
        <>
          <Divider inset />
          <ListRow
            leading={<IconBadge icon="home" />}
            title={t('navigation.dashboard')}
            onPress={() => router.dismissTo('/')}
          />
        </>
      )}
      {showsDeletion && <DeleteAccountRow />}
    </Card>
  );
}
