import type { ReactElement } from 'react';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';

import type { NumberInputRules } from '@/domain/numberInput';

import { Text } from '../Text';
import { FIELD_PADDING } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  /** Selects the keypad. The value stays text; domain/numberInput.ts parses it. */
  rules: NumberInputRules;
  unit?: string;
}

function getKeyboardType({ min, integer }: NumberInputRules): KeyboardTypeOptions {
  if (min >= 0) return integer ? 'number-pad' : 'decimal-pad';
  // The number pads of iOS have no minus sign, in Safari too.
  return Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  });
}

export function NumberField({
  rules,
  unit = '',
  ...textFieldProps
}: NumberFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={getKeyboardType(rules)}
      returnKeyType={textFieldProps.nextInputRef ? 'next' : 'done'}
      autoComplete="off"
      autoCorrect={false}
      accessibilityHint={unit}
      trailing={
        unit !== '' && (
          <Text variant="bodySmall" color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  unit: { marginRight: FIELD_PADDING },
});
