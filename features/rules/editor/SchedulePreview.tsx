import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLine } from '@/components/StatusLine';
import { getScheduleStatus } from '@/domain/control/ruleStatus';
import { ISO_WEEKDAYS } from '@/domain/control/schedules';
import type { ScheduleSettings } from '@/domain/control/types';
import { useNow } from '@/hooks/useNow';

import { RuleStatusLine } from '../RuleStatusLine';
import { ScheduleBar } from '../ScheduleBar';

interface SchedulePreviewProps {
  /** Null while the form is invalid. */
  schedule: ScheduleSettings | null;
  timezone: string;
}

/** The bar shows a day on which the schedule runs, whether or not today is one. */
export const SchedulePreview = memo(function SchedulePreview({
  schedule,
  timezone,
}: SchedulePreviewProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      {schedule === null ? (
        <StatusLine icon="time-outline" text={t('rules.preview.incompleteSchedule')} />
      ) : (
        <RuleStatusLine
          status={getScheduleStatus(schedule, timezone, now)}
          appearance={{ icon: 'time-outline', tone: 'primary' }}
          timezone={timezone}
          now={now}
        />
      )}
      <ScheduleBar
        schedule={schedule && { ...schedule, weekdays: [...ISO_WEEKDAYS] }}
        timezone={timezone}
        now={now}
      />
    </>
  );
});
