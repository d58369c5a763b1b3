import { useSelector } from '@tanstack/react-form';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Divider } from '@/components/Divider';
import { useAppForm } from '@/components/form/useAppForm';
import { Pill } from '@/components/Pill';
import { SPACING } from '@/constants/theme';
import {
  estimateReceivedValue,
  hasUnitConversion,
  IDENTITY_CALIBRATION,
  isSameCalibration,
  UNIT_CONVERSIONS,
} from '@/domain/devices/calibration';
import type { Calibration, Device } from '@/domain/devices/types';
import { METRICS, type SensorMetricKey } from '@/domain/metrics';
import { validateNumberInput } from '@/domain/numberInput';
import { useCallable } from '@/hooks/useCallable';
import { useToast } from '@/hooks/useToast';

import { CalibrationExample } from './CalibrationExample';
import {
  formatCalibrationInput,
  OFFSET_RULES,
  parseCalibrationInput,
  SCALE_RULES,
  validateScaleInput,
} from './calibrationInput';

const MIN_FIELD_WIDTH = 112;

interface CalibrationDialogProps {
  device: Device;
  metric: SensorMetricKey;
  metricName: string;
  onDismiss: () => void;
}

export function CalibrationDialog({
  device,
  metric,
  metricName,
  onDismiss,
}: CalibrationDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const offsetInputRef = useRef<TextInput>(null);
  const calibrateDevice = useCallable('calibrateDevice', { showsErrorToast: false });
  const form = useAppForm({
    defaultValues: formatCalibrationInput(device.calibrations[metric] ?? IDENTITY_CALIBRATION),
    onSubmit: async ({ value }) => {
      const input = { deviceId: device.id, metric, calibration: parseCalibrationInput(value) };
      const result = await calibrateDevice.call(input);
      if (result.status !== 'success') return;
      onDismiss();
      showToast({ message: t('devices.calibration.saved') });
    },
  });
  const calibration = parseCalibrationInput(useSelector(form.store, (state) => state.values));

  const presets = [{ label: t('devices.calibration.reset'), value: IDENTITY_CALIBRATION }];
  if (hasUnitConversion(metric)) {
    presets.push({
      label: t(`devices.calibration.conversions.${metric}`),
      value: UNIT_CONVERSIONS[metric],
    });
  }

  function applyPreset(preset: Calibration): void {
    const { scale, offset } = formatCalibrationInput(preset);
    form.setFieldValue('scale', scale);
    form.setFieldValue('offset', offset);
  }

  return (
    <ConfirmDialog
      visible
      title={t('devices.calibration.dialogTitle', { metric: metricName })}
      message={t('devices.calibration.futureOnly')}
      confirmLabel={t('common.save')}
      error={calibrateDevice.errorMessage ?? undefined}
      onConfirm={() => form.handleSubmit()}
      onDismiss={onDismiss}
    >
      <View style={styles.presets}>
        {presets.map(({ label, value }) => (
          <Pill
            key={label}
            label={label}
            selected={calibration !== null && isSameCalibration(calibration, value)}
            onPress={() => applyPreset(value)}
          />
        ))}
      </View>
      <View style={styles.fields}>
        <form.AppField
          name="scale"
          validators={{ onChange: ({ value }) => validateScaleInput(value) }}
        >
          {(field) => (
            <field.NumberField
              label={t('devices.calibration.scale')}
              hint={t('devices.calibration.scaleHint')}
              rules={SCALE_RULES}
              nextInputRef={offsetInputRef}
              style={fieldStyle}
            />
          )}
        </form.AppField>
        <form.AppField
          name="offset"
          validators={{ onChange: ({ value }) => validateNumberInput(value, OFFSET_RULES) }}
        >
          {(field) => (
            <field.NumberField
              ref={offsetInputRef}
              label={t('devices.calibration.offset')}
              hint={t('devices.calibration.offsetHint')}
              rules={OFFSET_RULES}
              unit={METRICS[metric].unit}
              style={fieldStyle}
            />
          )}
        </form.AppField>
      </View>
      <Divider />
      <CalibrationExample
        metric={metric}
        initialValue={estimateReceivedValue(device, metric)}
        calibration={calibration}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.md },
});
