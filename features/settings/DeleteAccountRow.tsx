import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { DeleteRow } from './DeleteRow';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <DeleteRow
        title={t('settings.deleteAccount.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && <DeleteAccountDialog onDismiss={() => setIsDialogVisible(false)} />}
    </>
  );
}
