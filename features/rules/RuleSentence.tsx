import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RichText } from '@/components/RichText';
import { Text } from '@/components/Text';
import type { RuleSettings } from '@/domain/control/rules/types';
import { findEquipment, type GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { useRuleText } from './useRuleText';

interface RuleSentenceProps {
  settings: RuleSettings;
  controls: GreenhouseControls;
}

export function RuleSentence({ settings, controls }: RuleSentenceProps): ReactElement {
  const { t } = useTranslation();
  const { buildSentence } = useRuleText(controls.greenhouse.type);
  const equipmentName =
    findEquipment(controls, settings.equipmentId)?.name ?? t('rules.sentence.unknownEquipment');
  const { clauseKeys, values } = buildSentence(settings, equipmentName);
  return (
    <Text>
      {clauseKeys.map((clauseKey, index) => (
        <Fragment key={clauseKey}>
          {index > 0 && ' '}
          <RichText translationKey={clauseKey} values={values} />
        </Fragment>
      ))}
    </Text>
  );
}
