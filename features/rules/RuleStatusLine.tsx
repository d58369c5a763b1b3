import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '@/components/Icon';
import { StatusLine } from '@/components/StatusLine';
import { TONES, type Tone } from '@/constants/theme';
import type { RuleStatus } from '@/domain/control/rules/ruleStatus';
import { getLocalDate } from '@/domain/history/ranges';
import type { EpochMs } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMetricValueWithUnit } from '@/i18n/numberFormat';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<RuleStatus['kind'], StatusAppearance> = {
  disabled: { icon: 'remove-circle-outline', tone: 'neutral' },
  manualMode: { icon: 'pause-circle-outline', tone: 'warning' },
  noSource: { icon: 'warning-outline', tone: 'warning' },
  sensorFault: { icon: 'warning-outline', tone: 'warning' },
  sourceOffline: { icon: 'cloud-offline-outline', tone: 'warning' },
  outsideHours: { icon: 'time-outline', tone: 'primary' },
  cooldown: { icon: 'hourglass-outline', tone: 'primary' },
  monitoring: { icon: 'eye-outline', tone: 'primary' },
  nextSwitch: { icon: 'time-outline', tone: 'primary' },
  triggered: { icon: 'flash', tone: 'success' },
  alwaysOn: { icon: 'infinite', tone: 'success' },
};

export function getStatusAppearance(status: RuleStatus): StatusAppearance {
  const isRunningSchedule = status.kind === 'nextSwitch' && status.action === 'off';
  return APPEARANCES[isRunningSchedule ? 'triggered' : status.kind];
}

interface RuleStatusLineProps {
  status: RuleStatus;
  timezone: string;
  now: EpochMs;
  /** Overrides the status's own icon and tone. */
  appearance?: StatusAppearance;
  style?: StyleProp<ViewStyle>;
}

export function RuleStatusLine({
  status,
  timezone,
  now,
  appearance = getStatusAppearance(status),
  style,
}: RuleStatusLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime, formatTime, formatWeekday } = useFormatters();

  function describeStatus(): string {
    switch (status.kind) {
      case 'triggered':
      case 'cooldown':
        return t(`rules.status.${status.kind}`, {
          time: formatRecentTime(status.time, timezone, now),
        });
      case 'monitoring':
        return t('rules.status.monitoring', {
          value: formatMetricValueWithUnit(status.metric, status.value),
        });
      case 'nextSwitch': {
        const isToday = getLocalDate(status.time, timezone) === getLocalDate(now, timezone);
        return t(`rules.status.nextSwitch.${isToday ? 'today' : 'later'}`, {
          action: t(`rules.actions.${status.action}`),
          time: formatTime(status.time, timezone),
          weekday: formatWeekday(status.time, timezone),
        });
      }
      default:
        return t(`rules.status.${status.kind}`);
    }
  }

  const { icon, tone } = appearance;
  const color = tone === 'primary' ? 'textSecondary' : TONES[tone].content;
  return <StatusLine icon={icon} color={color} text={describeStatus()} style={style} />;
}
