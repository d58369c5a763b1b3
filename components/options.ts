import type { IconName } from './Icon';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Further text that a search matches, such as a time zone's cities. */
  keywords?: string;
  disabled?: boolean;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function buildNameOptions(
  documents: readonly { id: string; name: string }[],
): Option<string>[] {
  return documents.map(({ id, name }) => ({ value: id, label: name }));
}

/** Whether `text` contains every word of `query`, ignoring case. */
export function matchesSearch(text: string, query: string): boolean {
  const searchText = text.toLowerCase();
  const words = query.toLowerCase().split(/\s+/);
  return words.every((word) => searchText.includes(word));
}

export function filterOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  return options.filter(({ label, description = '', keywords = '' }) =>
    matchesSearch(`${label} ${description} ${keywords}`, query),
  );
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
