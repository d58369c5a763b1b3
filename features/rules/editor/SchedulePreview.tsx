import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLine } from '@/components/StatusLine';
import { getScheduleStatus } from '@/domain/control/rules/ruleStatus';
import { ISO_WEEKDAYS } from '@/domain/control/rules/schedules';
import type { ScheduleSettings } from '@/domain/control/rules/types';
import { useNow } from '@/hooks/useNow';

import { RuleStatusLine } from '../RuleStatusLine';
import { ScheduleBar } from '../ScheduleBar';
import { isValidRule } from './formValues';

interface SchedulePreviewProps {
  schedule: ScheduleSettings;
  timezone: string;
}

/** The bar shows a day on which the schedule runs, whether or not today is one. */
export const SchedulePreview = memo(function SchedulePreview({
  schedule,
  timezone,
}: SchedulePreviewProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isValid = isValidRule(schedule);
  return (
    <>
      {isValid ? (
        <RuleStatusLine
          status={getScheduleStatus(schedule, timezone, now)}
          appearance={{ icon: 'time-outline', tone: 'primary' }}
          timezone={timezone}
          now={now}
        />
      ) : (
        <StatusLine icon="time-outline" text={t('rules.preview.incompleteSchedule')} />
      )}
      <ScheduleBar
        schedule={isValid ? { ...schedule, weekdays: [...ISO_WEEKDAYS] } : null}
        timezone={timezone}
        now={now}
      />
    </>
  );
});
