import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { useCallable } from '@/hooks/useCallable';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';

export function PushTestRow({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const { call, isPending } = useCallable('sendTestPush');

  async function sendTestPush(): Promise<void> {
    const result = await call({});
    if (result.status !== 'success') return;
    const { sentCount, failedCount } = result.output;
    const totalCount = sentCount + failedCount;
    if (totalCount === 0) {
      showToast({ kind: 'info', message: t('settings.pushTest.noPhone') });
    } else if (sentCount === 0) {
      showToast({ kind: 'error', message: t('settings.pushTest.failed') });
    } else if (failedCount > 0) {
      showToast({
        kind: 'error',
        message: t('settings.pushTest.partlySent', { sentCount, totalCount }),
      });
    } else {
      showToast({ message: t('settings.pushTest.sent', { count: sentCount }) });
    }
  }

  return (
    <ListRow
      leading={<IconBadge icon="paper-plane" />}
      title={t('settings.pushTest.action')}
      subtitle={t('settings.pushTest.description')}
      trailing={
        isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      }
      aria-label={t('settings.pushTest.action')}
      disabled={disabled}
      onPress={sendTestPush}
    />
  );
}
