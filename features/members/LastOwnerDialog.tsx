import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';

export function LastOwnerDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={t('members.edit.lastOwnerTitle')}
      onDismiss={onDismiss}
      dismissOnBackdropPress
      actions={[{ label: t('common.close'), onPress: onDismiss }]}
    >
      <Text color="textSecondary">{t('members.edit.lastOwnerMessage')}</Text>
    </Dialog>
  );
}
