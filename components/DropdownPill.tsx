import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { OptionValue, SingleChoiceProps } from './options';
import { PickerDialog } from './PickerDialog';
import { Pill } from './Pill';

interface DropdownPillProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** Fills the pill, to show that a filter is in force. */
  highlighted?: boolean;
}

export function DropdownPill<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
  highlighted,
}: DropdownPillProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Pill
        label={selectedOption?.label ?? label}
        aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        aria-expanded={isOpen}
        icon={selectedOption?.icon}
        trailingIcon="chevron-down"
        selected={highlighted}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      />
      <PickerDialog
        visible={isOpen}
        title={label}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: 288 },
});
