import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenList } from '@/components/navigation/ScreenBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getGreenhousePath } from '@/constants/paths';
import type { Equipment } from '@/domain/control/equipment/types';
import type { Rule } from '@/domain/control/rules/types';
import { sortByCreationTime } from '@/domain/sortByCreationTime';
import { ControlsGuard } from '@/features/equipment/ControlsGuard';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';
import { useIsOnline } from '@/hooks/useIsOnline';

import { RuleCard } from './RuleCard';
import { RulesEmptyState } from './RulesEmptyState';

const RULE_KINDS: Rule['kind'][] = ['sensor', 'schedule'];
const NEW_RULE_SEGMENTS = { sensor: 'new', schedule: 'new-schedule' } as const;

type ListItem = { key: string } & (
  | { type: 'header' | 'explanation'; ruleKind: Rule['kind'] }
  | { type: 'rule'; rule: Rule; equipment: Equipment }
);

/** A section's header, then its rules in the order of their equipment. */
function listSectionItems(
  { equipmentList, rules }: GreenhouseControls,
  ruleKind: Rule['kind'],
): ListItem[] {
  const ruleItems = equipmentList.flatMap((equipment) =>
    sortByCreationTime(rules)
      .filter(({ kind, equipmentId }) => kind === ruleKind && equipmentId === equipment.id)
      .map((rule): ListItem => ({ key: rule.id, type: 'rule', rule, equipment })),
  );
  const header: ListItem = { key: `${ruleKind}-header`, type: 'header', ruleKind };
  if (ruleItems.length > 0) return [header, ...ruleItems];
  return [header, { key: `${ruleKind}-explanation`, type: 'explanation', ruleKind }];
}

function RuleList({ controls }: { controls: GreenhouseControls }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { greenhouse, rules } = controls;

  function openNewRule(kind: Rule['kind']): void {
    router.navigate(getGreenhousePath(greenhouse.id, `rules/${NEW_RULE_SEGMENTS[kind]}`));
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'rule':
        return <RuleCard rule={item.rule} equipment={item.equipment} controls={controls} />;
      case 'explanation':
        return (
          <Card>
            <Text variant="bodySmall" color="textSecondary">
              {t(`rules.${item.ruleKind}.explanation`)}
            </Text>
          </Card>
        );
      case 'header':
        return (
          <SectionHeader
            title={t(`rules.${item.ruleKind}.section`)}
            action={{
              label: t('common.add'),
              icon: 'add',
              'aria-label': t(`rules.${item.ruleKind}.add`),
              disabled: !isOnline,
              onPress: () => openNewRule(item.ruleKind),
            }}
          />
        );
    }
  }

  return (
    <PushedScreen title={t('rules.title')} subtitle={greenhouse.name}>
      <ScreenList
        width="list"
        refreshable
        data={
          rules.length === 0 ? [] : RULE_KINDS.flatMap((kind) => listSectionItems(controls, kind))
        }
        renderItem={renderItem}
        ListEmptyComponent={<RulesEmptyState controls={controls} onAdd={openNewRule} />}
      />
    </PushedScreen>
  );
}

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlsGuard permission="editRules" title={t('rules.title')} layout="list">
      {(controls) => <RuleList controls={controls} />}
    </ControlsGuard>
  );
}
