import { useState, type ReactElement } from 'react';

import type { Option, OptionValue } from '../options';
import { PickerDialog } from '../PickerDialog';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

export interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value> & {
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PressableField
        {...fieldProps}
        valueText={selectedOption?.label ?? ''}
        icon="chevron-down"
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
