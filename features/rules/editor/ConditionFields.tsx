import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FieldCard } from '@/components/form/FieldCard';
import { withForm } from '@/components/form/useAppForm';
import { METRIC_ICONS } from '@/components/MetricIcon';
import { Notice } from '@/components/Notice';
import { buildNameOptions } from '@/components/options';
import { listReportingDevices } from '@/domain/devices/metricSources';
import { METRIC_KEYS, METRICS, type MetricKey } from '@/domain/metrics';
import { getMetricInputRules } from '@/domain/numberInput';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';
import { useFormatters } from '@/hooks/useFormatters';

import { FieldPair } from './FieldPair';
import {
  DEFAULT_CONDITIONS,
  DEFAULT_SENSOR_RULE_VALUES,
  getHysteresisInputRules,
} from './sensorRuleValues';

const OPERATORS = ['gt', 'lt'] as const;

export const ConditionFields = withForm({
  defaultValues: DEFAULT_SENSOR_RULE_VALUES,
  props: {} as { controls: GreenhouseControls },
  render: function Render({ form, controls: { greenhouse, devices } }) {
    const { t } = useTranslation();
    const { getMetricName, getMetricNameInSentence } = useFormatters();
    const hysteresisInputRef = useRef<TextInput>(null);
    const metric = useSelector(form.store, ({ values }) => values.metric);
    const sourceDevices = listReportingDevices(devices, metric);
    const { unit } = METRICS[metric];

    const metricOptions = METRIC_KEYS.map((value) => ({
      value,
      label: getMetricName(value, greenhouse.type),
      icon: METRIC_ICONS[value].outline,
    }));
    const operatorOptions = OPERATORS.map((value) => ({
      value,
      label: t(`rules.editor.operators.${value}`),
    }));
    const sourceOptions = [
      { value: null, label: t('rules.editor.defaultSource', { name: sourceDevices[0]?.name }) },
      ...buildNameOptions(sourceDevices),
    ];

    function resetCondition(newMetric: MetricKey): void {
      if (newMetric === metric) return;
      const { operator, value, hysteresis } = DEFAULT_CONDITIONS[newMetric];
      form.setFieldValue('operator', operator);
      form.setFieldValue('value', value);
      form.setFieldValue('hysteresis', hysteresis);
      form.setFieldValue('sourceDeviceId', null);
    }

    return (
      <FieldCard title={t('rules.editor.when')}>
        <form.AppField name="metric" listeners={{ onChange: ({ value }) => resetCondition(value) }}>
          {(field) => (
            <field.SelectField label={t('rules.editor.metric')} options={metricOptions} />
          )}
        </form.AppField>
        {sourceDevices.length === 0 && (
          <Notice
            kind="warning"
            message={t('rules.notes.noSource', {
              metric: getMetricNameInSentence(metric, greenhouse.type),
            })}
          />
        )}
        {sourceDevices.length > 1 && (
          <form.AppField name="sourceDeviceId">
            {(field) => (
              <field.SelectField label={t('rules.editor.source')} options={sourceOptions} />
            )}
          </form.AppField>
        )}
        <form.AppField name="operator">
          {(field) => (
            <field.SegmentedControl label={t('rules.editor.operator')} options={operatorOptions} />
          )}
        </form.AppField>
        <FieldPair hint={t('rules.editor.hysteresisHint')}>
          <form.AppField name="value">
            {(field) => (
              <field.NumberField
                label={t('rules.editor.value')}
                unit={unit}
                rules={getMetricInputRules(metric)}
                nextInputRef={hysteresisInputRef}
              />
            )}
          </form.AppField>
          <form.AppField name="hysteresis">
            {(field) => (
              <field.NumberField
                ref={hysteresisInputRef}
                label={t('rules.editor.hysteresis')}
                unit={unit}
                rules={getHysteresisInputRules(metric)}
              />
            )}
          </form.AppField>
        </FieldPair>
      </FieldCard>
    );
  },
});
