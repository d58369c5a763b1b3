import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DisclosureButton } from '@/components/DisclosureButton';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { RowText } from '@/components/RowText';
import { SPACING } from '@/constants/theme';
import { CROPS, getPresetThresholds, type Crop } from '@/domain/alerts/cropPresets';
import type { GreenhouseType } from '@/domain/greenhouses/types';
import { useIsOnline } from '@/hooks/useIsOnline';

import { formatThreshold, type ThresholdFormValues } from './formValues';

interface CropPresetsProps {
  greenhouseType: GreenhouseType;
  /** Shows the crops at once, under a question, instead of behind a button. */
  prominent: boolean;
  getValues: () => ThresholdFormValues;
  setValues: (values: ThresholdFormValues) => void;
}

interface AppliedPreset {
  crop: Crop;
  replacedValues: Partial<ThresholdFormValues>;
}

export function CropPresets({
  greenhouseType,
  prominent,
  getValues,
  setValues,
}: CropPresetsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const [appliedPreset, setAppliedPreset] = useState<AppliedPreset | null>(null);

  function getValuesWithoutPreset(): ThresholdFormValues {
    return { ...getValues(), ...appliedPreset?.replacedValues };
  }

  function applyPreset(crop: Crop): void {
    // Applying the selected crop again would discard the edits made since.
    if (crop === appliedPreset?.crop) return;

    const values = getValuesWithoutPreset();
    const replacedValues: Partial<ThresholdFormValues> = {};
    for (const threshold of getPresetThresholds(crop, greenhouseType)) {
      replacedValues[threshold.metric] = values[threshold.metric];
      values[threshold.metric] = formatThreshold(threshold);
    }
    setValues(values);
    setAppliedPreset({ crop, replacedValues });
  }

  function undoPreset(): void {
    setValues(getValuesWithoutPreset());
    setAppliedPreset(null);
  }

  return (
    <Card padded={false} style={styles.card}>
      {prominent ? (
        <View style={styles.question}>
          <IconBadge icon="leaf" tone="success" />
          <RowText
            title={t('thresholds.presets.setupTitle')}
            titleWeight="semibold"
            subtitle={t('thresholds.presets.setupMessage')}
          />
        </View>
      ) : (
        <DisclosureButton
          icon="color-wand-outline"
          label={t('thresholds.presets.title')}
          expanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {(prominent || isExpanded) && (
        <View style={styles.body}>
          <View role="radiogroup" aria-label={t('thresholds.presets.title')} style={styles.crops}>
            {CROPS.map((crop) => (
              <Pill
                key={crop}
                role="radio"
                aria-checked={crop === appliedPreset?.crop}
                label={t(`thresholds.presets.crops.${crop}`)}
                selected={crop === appliedPreset?.crop}
                disabled={!isOnline}
                onPress={() => applyPreset(crop)}
              />
            ))}
          </View>
          {appliedPreset && (
            <Notice
              message={t('thresholds.presets.applied')}
              action={{ label: t('thresholds.presets.undo'), onPress: undoPreset }}
              style={styles.notice}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  body: { paddingBottom: SPACING.sm },
  crops: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  notice: { marginVertical: SPACING.sm },
});
