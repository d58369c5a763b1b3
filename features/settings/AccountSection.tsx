import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useSignOut } from '@/hooks/useSignOut';
import { useTheme } from '@/hooks/useTheme';

import { DeleteAccountRow } from './DeleteAccountRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signOut, isPending } = useSignOut();

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <Card padded={false}>
        <ListRow
          leading={<IconBadge icon="log-out" tone="neutral" />}
          title={t('navigation.signOut')}
          trailing={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
          disabled={isPending}
          onPress={signOut}
        />
        <DeleteAccountRow />
      </Card>
    </>
  );
}
