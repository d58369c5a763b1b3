import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FIELD_PADDING } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { TeamFilter } from './teamListItems';
import type { Team } from './useTeam';

/** A shorter list is quicker to read than to filter. */
const MIN_FILTERABLE_ROW_COUNT = 9;

interface TeamFilterBarProps {
  team: Team;
  filter: TeamFilter;
  onChange: (filter: TeamFilter) => void;
}

export function TeamFilterBar({
  team: { members, invites },
  filter,
  onChange,
}: TeamFilterBarProps): ReactElement | null {
  const { t } = useTranslation();
  const isFiltered = filter.section !== 'all' || filter.query !== '';
  if (!isFiltered && members.length + invites.length < MIN_FILTERABLE_ROW_COUNT) return null;

  return (
    <Card>
      <TextField
        label={t('members.filter.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        trailing={<Icon name="search" color="textSecondary" style={styles.searchIcon} />}
      />
      <SegmentedControl
        label={t('members.filter.label')}
        options={[
          { value: 'all', label: t('members.filter.all') },
          { value: 'members', label: t('members.filter.members', { count: members.length }) },
          { value: 'invites', label: t('members.filter.invites', { count: invites.length }) },
        ]}
        value={filter.section}
        onChange={(section) => onChange({ ...filter, section })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ searchIcon: { marginRight: FIELD_PADDING } });
