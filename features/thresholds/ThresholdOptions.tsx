import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisclosureButton } from '@/components/DisclosureButton';
import { Divider } from '@/components/Divider';
import { withForm } from '@/components/form/useAppForm';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { describeOptions } from './describeOptions';
import { THRESHOLD_FORM_OPTIONS, type MetricSectionProps } from './formOptions';
import { getInputRules, parseThreshold } from './formValues';
import { NightLimitFields } from './NightLimitFields';
import { useControlName } from './useControlName';
import { listInvalidFields, validateField } from './validateFields';

/** The night limits and the delay, collapsed to a summary until the user asks for them. */
export const ThresholdOptions = withForm({
  ...THRESHOLD_FORM_OPTIONS,
  props: {} as MetricSectionProps,
  render: function ThresholdOptions({ form, ...section }) {
    const { metric, inputRefs } = section;
    const { t } = useTranslation();
    const getControlName = useControlName(section);
    const isOnline = useIsOnline();
    const values = useSelector(form.store, (state) => state.values[metric]);
    const [isExpanded, setIsExpanded] = useState(false);

    // The form validates only mounted fields, so an invalid one must not be collapsed.
    const hasInvalidOption = listInvalidFields(metric, values).some(
      (field) => field !== 'min' && field !== 'max',
    );
    if (hasInvalidOption && !isExpanded) setIsExpanded(true);

    const summary = describeOptions(t, parseThreshold(metric, values));
    return (
      <View style={styles.section}>
        <DisclosureButton
          icon="options-outline"
          label={summary}
          aria-label={getControlName(summary)}
          expanded={isExpanded}
          onChange={setIsExpanded}
        />
        {isExpanded && (
          <View style={styles.fields}>
            <Divider />
            <NightLimitFields form={form} {...section} />
            <form.AppField
              name={`${metric}.delayMin`}
              validators={{
                onChange: () => validateField(metric, 'delayMin', form.getFieldValue(metric)),
              }}
            >
              {(field) => (
                <field.NumberField
                  ref={inputRefs.delayMin}
                  label={t('thresholds.fields.delayMin')}
                  aria-label={getControlName(t('thresholds.fields.delayMin'))}
                  unit={t('thresholds.delay.unit')}
                  hint={t('thresholds.delay.hint')}
                  rules={getInputRules(metric, 'delayMin')}
                  disabled={!isOnline}
                />
              )}
            </form.AppField>
          </View>
        )}
      </View>
    );
  },
});

const styles = StyleSheet.create({
  // The button's 48 dp target replaces the card's gap and bottom padding.
  section: { marginTop: -SPACING.md, marginBottom: -SPACING.lg },
  fields: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
