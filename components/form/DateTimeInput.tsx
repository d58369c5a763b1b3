import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

import { ConfirmDialog } from '../ConfirmDialog';
import { formatInputValue, MODE_ICONS, type DateTimeInputProps } from './dateTimeInputModes';
import { formatPickedDate, getPickerOptions } from './pickerDate';
import { PressableField } from './PressableField';

/** Both use a 24-hour clock and put the day first, like the rest of the app. */
const IOS_PICKER_LOCALES = { en: 'en-GB', th: 'th-TH' } as const;

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, value, onChange, minDate, maxDate, ...fieldProps } = props;
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const formatters = useFormatters();
  // The unconfirmed value in the iOS dialog; null while the dialog is closed.
  const [draftValue, setDraftValue] = useState<string | null>(null);

  function openAndroidPicker(): void {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: true,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onChange(formatPickedDate(mode, date)),
    });
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        valueText={formatInputValue(mode, value, formatters)}
        icon={MODE_ICONS[mode]}
        isOpen={draftValue !== null}
        onPress={Platform.OS === 'android' ? openAndroidPicker : () => setDraftValue(value)}
      />
      {draftValue !== null && (
        <ConfirmDialog
          visible
          title={fieldProps.label}
          confirmLabel={t('common.done')}
          onDismiss={() => setDraftValue(null)}
          onConfirm={() => {
            setDraftValue(null);
            onChange(draftValue);
          }}
        >
          <DateTimePicker
            {...getPickerOptions({ mode, value: draftValue, minDate, maxDate })}
            testID="date-time-picker"
            display="spinner"
            locale={IOS_PICKER_LOCALES[formatters.locale]}
            themeVariant={colorScheme}
            style={styles.picker}
            onValueChange={(_event, date) => setDraftValue(formatPickedDate(mode, date))}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
