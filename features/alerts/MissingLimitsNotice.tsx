import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { getGreenhousePath } from '@/constants/paths';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { usePermission } from '@/hooks/useSession';

interface MissingLimitsNoticeProps {
  /** The greenhouses without limit alerts. The notice names the first and links to it. */
  greenhouses: Greenhouse[];
}

export function MissingLimitsNotice({
  greenhouses: [greenhouse, ...otherGreenhouses],
}: MissingLimitsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const canEdit = usePermission('editThresholds');
  if (greenhouse === undefined) return null;

  const count = otherGreenhouses.length;
  const setupAction = {
    label: t('alerts.missingLimits.action'),
    onPress: () => router.navigate(getGreenhousePath(greenhouse.id, 'thresholds?setup=true')),
  };
  return (
    <Notice
      kind="warning"
      icon="notifications-off"
      title={t(`alerts.missingLimits.${count === 0 ? 'title' : 'titleWithOthers'}`, {
        name: greenhouse.name,
        count,
      })}
      message={t(`alerts.missingLimits.${canEdit ? 'editorMessage' : 'readerMessage'}`)}
      action={canEdit ? setupAction : undefined}
    />
  );
}
