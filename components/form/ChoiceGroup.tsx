import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '../ChoiceRow';
import type { OptionListProps } from '../OptionList';
import { toggleValue, type Option, type OptionValue } from '../options';
import type { FieldProps } from './FieldFrame';
import { FieldMessage } from './FieldMessage';

/** `label` names the group for screen readers and is not displayed. */
interface ChoiceGroupProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
}

function ChoiceGroup<Value extends OptionValue>({
  label,
  options,
  selectedValues,
  onSelect,
  multiple,
  disabled,
  error,
  hint,
  style,
}: ChoiceGroupProps<Value> & OptionListProps<Value>): ReactElement {
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={style}>
      {options.map(({ value, keywords, ...rowProps }) => (
        <ChoiceRow
          key={value}
          {...rowProps}
          role={multiple ? 'checkbox' : 'radio'}
          disabled={disabled || rowProps.disabled}
          checked={selectedValues.includes(value)}
          onPress={() => onSelect(value)}
        />
      ))}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function RadioGroup<Value extends OptionValue>({
  value,
  onChange,
  ...groupProps
}: ChoiceGroupProps<Value> & { value: Value; onChange: (value: Value) => void }): ReactElement {
  return <ChoiceGroup {...groupProps} selectedValues={[value]} onSelect={onChange} />;
}

export function CheckboxGroup<Value extends OptionValue>({
  value,
  onChange,
  ...groupProps
}: ChoiceGroupProps<Value> & {
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}): ReactElement {
  return (
    <ChoiceGroup
      {...groupProps}
      multiple
      selectedValues={value}
      onSelect={(pressedValue) => onChange(toggleValue(value, pressedValue))}
    />
  );
}
