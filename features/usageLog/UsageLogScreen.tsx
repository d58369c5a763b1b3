import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/navigation/PermissionGuard';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { useTimezoneNote } from '@/hooks/useTimezoneNote';
import { getPhoneTimezone } from '@/platform/phoneTimezone';

import { LogList } from './LogList';

export function UsageLogScreen(): ReactElement {
  const { t } = useTranslation();
  // The log spans greenhouses in any time zone, so it uses the reader's.
  const timezone = getPhoneTimezone();
  const timezoneNote = useTimezoneNote(timezone);
  return (
    <PermissionGuard permission="viewUsageLog" title={t('navigation.usageLog')}>
      <TopLevelScreen title={t('navigation.usageLog')} subtitle={timezoneNote}>
        <LogList timezone={timezone} />
      </TopLevelScreen>
    </PermissionGuard>
  );
}
