import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLine } from '@/components/StatusLine';
import { Text } from '@/components/Text';
import { PREVIEW_RANGE_MS } from '@/domain/control/rules/rulePreview';
import { useFormatters } from '@/hooks/useFormatters';

import { PeriodBar } from '../PeriodBar';
import type { RulePreviewState } from './useRulePreview';

const EMPTY_BAR = { periods: [], range: { startTime: 0, endTime: PREVIEW_RANGE_MS } };

/** Has the same parts in every state, so that the fields below do not move while the user types. */
export function SensorRulePreview({ state }: { state: RulePreviewState }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  function describePreview(): string {
    if (state.status !== 'ready') return t(`rules.preview.${state.status}`);
    const { runCount, totalRunMs } = state.preview;
    if (runCount === 0) return t('rules.preview.noRuns');
    return t('rules.preview.runs', {
      count: runCount,
      duration: formatDuration(totalRunMs, 'hours'),
    });
  }

  const bar =
    state.status === 'ready' ? { periods: state.preview.periods, range: state.range } : EMPTY_BAR;
  return (
    <>
      <StatusLine icon="time-outline" color="text" text={describePreview()} />
      <PeriodBar
        {...bar}
        tickLabels={[t('rules.preview.rangeStart'), t('rules.preview.rangeEnd')]}
      />
      <Text variant="caption" color="textSecondary">
        {t('rules.preview.caveat')}
      </Text>
    </>
  );
}
