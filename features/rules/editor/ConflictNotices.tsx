import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { findConflictingRules } from '@/domain/control/rules/ruleConflicts';
import type { RuleSettings } from '@/domain/control/rules/types';
import { HOUR_MS } from '@/domain/time';
import { findEquipment, type GreenhouseControls } from '@/features/equipment/greenhouseControls';
import { useNow } from '@/hooks/useNow';

import { useRuleText } from '../useRuleText';

interface ConflictNoticesProps {
  controls: GreenhouseControls;
  ruleId: string | undefined;
  /** Must be valid. */
  settings: RuleSettings;
}

export function ConflictNotices({ controls, ruleId, settings }: ConflictNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { rules, greenhouse } = controls;
  const { describeRule } = useRuleText(greenhouse.type);
  const now = useNow(HOUR_MS);
  const conflictingRules = useMemo(() => {
    const otherRules = rules.filter(({ id }) => id !== ruleId);
    return findConflictingRules(settings, otherRules, greenhouse.timezone, now);
  }, [settings, rules, ruleId, greenhouse.timezone, now]);

  const equipment = findEquipment(controls, settings.equipmentId);
  if (equipment === null) return null;
  return conflictingRules.map((rule) => (
    <Notice
      key={rule.id}
      kind="warning"
      title={t('rules.notes.conflictTitle')}
      message={t('rules.notes.conflict', { sentence: describeRule(rule, equipment.name) })}
    />
  ));
}
