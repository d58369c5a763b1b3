import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useAppForm } from '@/components/form/useAppForm';
import { useFormExit } from '@/components/navigation/useFormExit';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { GREENHOUSE_TYPES, type GreenhouseSettings } from '@/domain/greenhouses/types';
import { normaliseName, validateName } from '@/domain/names';
import type { CallResult } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';

import { GreenhouseBanner } from './GreenhouseBanner';
import { TimezoneField } from './TimezoneField';

interface GreenhouseFormProps<Output> {
  initialSettings: GreenhouseSettings;
  saveSettings: (settings: GreenhouseSettings) => Promise<CallResult<Output>>;
  successMessage: string;
  /** Defaults to going back. */
  openNextScreen?: (output: Output) => void;
}

export function GreenhouseForm<Output>({
  initialSettings,
  saveSettings,
  successMessage,
  openNextScreen,
}: GreenhouseFormProps<Output>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useAppForm({
    defaultValues: initialSettings,
    onSubmit: ({ value }) => submitSettings(value),
  });
  const { name, type } = useSelector(form.store, (state) => state.values);
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);
  const { discardDialog, exitForm } = useFormExit(hasChanges);

  async function submitSettings(settings: GreenhouseSettings): Promise<void> {
    const result = await saveSettings({ ...settings, name: normaliseName(settings.name) });
    if (result.status !== 'success') return;
    const leaveScreen = openNextScreen && (() => openNextScreen(result.output));
    exitForm({ message: successMessage }, leaveScreen);
  }

  const typeOptions = GREENHOUSE_TYPES.map((value) => ({
    value,
    label: t(`common.greenhouseTypes.${value}`),
  }));

  return (
    <form.AppForm>
      <Card padded={false}>
        <GreenhouseBanner
          type={type}
          title={normaliseName(name) || initialSettings.name || t('greenhouses.form.unnamed')}
          subtitle={t(`common.greenhouseTypes.${type}`)}
        />
        <View style={styles.fields}>
          <form.AppField name="name" validators={{ onChange: ({ value }) => validateName(value) }}>
            {(field) => (
              <field.TextField
                label={t('common.name')}
                placeholder={t('greenhouses.form.namePlaceholder')}
                autoCapitalize="words"
                autoComplete="off"
                returnKeyType="done"
              />
            )}
          </form.AppField>
          <View style={styles.typeField}>
            <Text variant="label">{t('greenhouses.form.type')}</Text>
            <form.AppField name="type">
              {(field) => (
                <field.SegmentedControl label={t('greenhouses.form.type')} options={typeOptions} />
              )}
            </form.AppField>
          </View>
          <form.AppField name="timezone">
            {(field) => <TimezoneField value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
        </View>
      </Card>
      <form.SubmitButton label={t('common.save')} disabled={!isOnline} />
      {discardDialog}
    </form.AppForm>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACING.lg, gap: SPACING.md },
  typeField: { gap: SPACING.xs },
});
