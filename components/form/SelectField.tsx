import { useState, type ReactElement } from 'react';

import type { OptionListProps } from '../OptionList';
import { toggleValue, type Option, type OptionValue } from '../options';
import { PickerDialog } from '../PickerDialog';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

export interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  /** Shown while no option is selected. */
  placeholder?: string;
  searchable?: boolean;
}

function PickerField<Value extends OptionValue>({
  options,
  selectedValues,
  onSelect,
  multiple,
  searchable,
  ...fieldProps
}: SelectFieldProps<Value> & OptionListProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter(({ value }) => selectedValues.includes(value));
  return (
    <>
      <PressableField
        {...fieldProps}
        valueText={selectedOptions.map(({ label }) => label).join(', ')}
        icon="chevron-down"
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        selectedValues={selectedValues}
        multiple={multiple}
        searchable={searchable}
        onSelect={onSelect}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

export function SelectField<Value extends OptionValue>({
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value> & {
  value: Value | null;
  onChange: (value: Value) => void;
}): ReactElement {
  const selectedValues = fieldProps.options
    .map((option) => option.value)
    .filter((other) => other === value);
  return <PickerField {...fieldProps} selectedValues={selectedValues} onSelect={onChange} />;
}

export function MultiSelectField<Value extends OptionValue>({
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value> & {
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      multiple
      selectedValues={value}
      onSelect={(pressedValue) => onChange(toggleValue(value, pressedValue))}
    />
  );
}
