import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ChoiceRow } from './ChoiceRow';
import { DIALOG_PADDING } from './Dialog';
import { TextField } from './form/TextField';
import { filterOptions, type Option, type OptionValue } from './options';
import { Text } from './Text';
import { useOverflowDividers } from './useOverflowDividers';

/** A list with at least this many options gets a search field. */
const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface OptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Called with the pressed option's value, whether or not it is selected. */
  onSelect: (value: Value) => void;
  multiple?: boolean;
}

/** The virtualised body of a PickerDialog. */
export function OptionList<Value extends OptionValue>({
  options,
  selectedValues,
  onSelect,
  multiple = false,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const dividerProps = useOverflowDividers();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  // A searchable list is long, so it starts with the values that were selected when it opened.
  const [initialValues] = useState(selectedValues);
  const pinnedValues = isSearchable ? initialValues : [];
  const matches = filterOptions(options, query);
  const orderedMatches = [
    ...matches.filter(({ value }) => pinnedValues.includes(value)),
    ...matches.filter(({ value }) => !pinnedValues.includes(value)),
  ];

  return (
    <View style={[styles.container, isSearchable && styles.fixedHeight]}>
      {isSearchable && (
        <TextField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          style={styles.search}
        />
      )}
      <FlatList
        {...dividerProps}
        data={orderedMatches}
        keyExtractor={({ value }) => String(value)}
        // On the web, a list in a Modal counts as nested in the list that opened the Modal. It would
        // get no ScrollView, and would render the rows for the other list's scroll position.
        renderScrollComponent={(scrollProps) => <ScrollView {...scrollProps} />}
        initialNumToRender={Platform.OS === 'web' ? options.length : 12}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { value, keywords, ...rowProps } }) => (
          <ChoiceRow
            {...rowProps}
            role={multiple ? 'checkbox' : 'radio'}
            checked={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyMessage}>
            {t(options.length === 0 ? 'common.noOptions' : 'common.noMatches')}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.sm },
  // The dialog keeps its size while a search shortens the list.
  fixedHeight: { height: 440 },
  search: { marginHorizontal: DIALOG_PADDING },
  list: { paddingHorizontal: DIALOG_PADDING },
  emptyMessage: { paddingVertical: SPACING.xxl },
});
