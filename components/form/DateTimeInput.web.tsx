import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { formatInputValue, MODE_ICONS, type DateTimeInputProps } from './dateTimeInputModes';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';

/** Without a maximum, browsers accept six-digit years. */
const LATEST_DATE = '9999-12-31';

/**
 * A browser formats its input in its own language, so the input is visible only while it has the
 * focus. Otherwise the field shows the value in the app's language.
 */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate,
  maxDate = LATEST_DATE,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const formatters = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  // The browser reports a partly typed value as an empty string.
  const [isIncomplete, setIsIncomplete] = useState(false);

  return (
    <FieldFrame {...fieldProps} focused={isFocused}>
      <View aria-hidden style={[styles.display, isFocused && styles.hidden]}>
        <Text>{formatInputValue(mode, value, formatters)}</Text>
        <Icon name={MODE_ICONS[mode]} />
      </View>
      <input
        type={mode}
        aria-label={fieldProps.label}
        aria-invalid={Boolean(fieldProps.error)}
        disabled={fieldProps.disabled}
        required
        {...(mode === 'date' && { min: minDate, max: maxDate })}
        value={isIncomplete ? '' : value}
        onChange={({ target }) => {
          setIsIncomplete(target.value === '');
          if (target.value !== '') onChange(target.value);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setIsIncomplete(false);
        }}
        style={{ ...inputStyle, color: colors.text, colorScheme, opacity: isFocused ? 1 : 0 }}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${FIELD_PADDING}px`,
  border: 0,
  outline: 0,
  background: 'transparent',
  fontFamily: TEXT_VARIANTS.body.fontFamily,
  fontSize: TEXT_VARIANTS.body.fontSize,
};

const styles = StyleSheet.create({
  display: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.md,
  },
  hidden: { opacity: 0 },
});
