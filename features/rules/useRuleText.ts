import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SwitchCause } from '@/domain/control/commands/types';
import type { RuleSettings, SensorRuleSettings } from '@/domain/control/rules/types';
import type { GreenhouseType } from '@/domain/greenhouses/types';
import { useFormatters } from '@/hooks/useFormatters';

import { getReleaseCondition } from './text/phrases';
import { buildRuleSentence, type Sentence } from './text/ruleSentence';
import { describeCondition, summariseRule, type RuleSummary } from './text/ruleSummary';
import { describeCause } from './text/switchCause';

interface RuleText {
  buildSentence: (settings: RuleSettings, equipmentName: string) => Sentence;
  /** The whole sentence as plain text. */
  describeRule: (settings: RuleSettings, equipmentName: string) => string;
  /** `air temp is below 30 °C` */
  describeRelease: (settings: SensorRuleSettings) => string;
  /** `air temp above 32 °C`, `by schedule` or `time was up` */
  describeCause: (cause: SwitchCause) => string;
  summariseRule: (settings: RuleSettings) => RuleSummary;
}

export function useRuleText(greenhouseType?: GreenhouseType): RuleText {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();

  return useMemo(() => {
    const context = { t, formatters, greenhouseType };

    function describeRule(settings: RuleSettings, equipmentName: string): string {
      const { clauseKeys, values } = buildRuleSentence(context, settings, equipmentName);
      // The tags are removed before `values` are inserted, so that a name keeps its own `<b>`.
      const template = clauseKeys
        .map((key) => t(key, { skipInterpolation: true }).replace(/<\/?b>/g, ''))
        .join(' ');
      return i18n.services.interpolator.interpolate(template, values, i18n.language, {});
    }

    return {
      describeRule,
      buildSentence: (settings, name) => buildRuleSentence(context, settings, name),
      describeRelease: (settings) => describeCondition(context, getReleaseCondition(settings)),
      describeCause: (cause) => describeCause(context, cause),
      summariseRule: (settings) => summariseRule(context, settings),
    };
  }, [t, i18n, formatters, greenhouseType]);
}
