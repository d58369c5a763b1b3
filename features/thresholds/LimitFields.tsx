import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { withForm } from '@/components/form/useAppForm';
import { SPACING } from '@/constants/theme';
import { applyLimitEdit } from '@/domain/alerts/thresholdSettings';
import { METRICS } from '@/domain/metrics';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';

import { THRESHOLD_FORM_OPTIONS, type MetricSectionProps } from './formOptions';
import { formatThreshold, getInputRules, parseThreshold } from './formValues';
import { useControlName } from './useControlName';
import { validateField } from './validateFields';

const PERIOD_FIELDS = { day: ['min', 'max'], night: ['nightMin', 'nightMax'] } as const;

/** A minimum and a maximum, side by side. Large text stacks them, or a unit would hide its value. */
export const LimitFields = withForm({
  ...THRESHOLD_FORM_OPTIONS,
  props: {} as MetricSectionProps & { period: keyof typeof PERIOD_FIELDS },
  render: function LimitFields({ form, period, ...section }) {
    const { metric, inputRefs } = section;
    const { t } = useTranslation();
    const getControlName = useControlName(section);
    const isLargeText = useIsLargeText();
    const isOnline = useIsOnline();
    const renderedValues = useSelector(form.store, (state) => state.values[metric]);
    const [minField, maxField] = PERIOD_FIELDS[period];

    /** Runs before the next render, so `renderedValues` are still those from before the edit. */
    function applyEditDefaults(): void {
      const values = form.getFieldValue(metric);
      const { enabled, hasNightLimits, nightMin, nightMax } = formatThreshold(
        applyLimitEdit(parseThreshold(metric, renderedValues), parseThreshold(metric, values)),
      );
      if (hasNightLimits !== values.hasNightLimits) {
        form.setFieldValue(metric, { ...values, hasNightLimits, nightMin, nightMax });
      }
      if (enabled !== values.enabled) form.setFieldValue(`${metric}.enabled`, enabled);
    }

    return (
      <View style={isLargeText ? styles.column : styles.row}>
        {[minField, maxField].map((name) => (
          <form.AppField
            key={name}
            name={`${metric}.${name}`}
            validators={{
              onChange: () => validateField(metric, name, form.getFieldValue(metric)),
              onChangeListenTo: [`${metric}.${name === minField ? maxField : minField}`],
            }}
            listeners={{ onChange: applyEditDefaults }}
          >
            {(field) => (
              <field.NumberField
                ref={inputRefs[name]}
                nextInputRef={name === minField ? inputRefs[maxField] : undefined}
                label={t(`thresholds.fields.${name}`)}
                aria-label={getControlName(t(`thresholds.fields.${name}`))}
                unit={METRICS[metric].unit}
                rules={getInputRules(metric, name)}
                disabled={!isOnline}
                style={!isLargeText && styles.rowField}
              />
            )}
          </form.AppField>
        ))}
      </View>
    );
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  rowField: { flex: 1 },
  column: { gap: SPACING.md },
});
