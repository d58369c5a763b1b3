import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { FIELD_PADDING, FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The input that the return key focuses. */
  nextInputRef?: { readonly current: TextInput | null };
  /** Rendered inside the outline, after the text. */
  trailing?: ReactNode;
}

/** Paper's TextInput is not used because it logs a `useNativeDriver` warning on the web. */
export function TextField({
  label,
  error,
  hint,
  disabled = false,
  style,
  nextInputRef,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps: TextInputProps | undefined = nextInputRef && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInputRef.current?.focus(),
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      disabled={disabled}
      focused={isFocused}
      style={style}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-disabled={disabled}
        editable={!disabled}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...returnKeyProps}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // FieldFrame shows the focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Text scrolls through padding, where it would run into the label, but not through a margin.
  multiline: {
    minHeight: MIN_TOUCH_SIZE * 1.5,
    marginVertical: SPACING.md,
    paddingTop: 0,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
});
