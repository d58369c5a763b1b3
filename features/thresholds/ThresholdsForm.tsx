import { useSelector } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useAppForm } from '@/components/form/useAppForm';
import { PushedScreen, TEXT_ACTION_STYLE } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { useFormExit } from '@/components/navigation/useFormExit';
import { getGreenhousePath } from '@/constants/paths';
import { canOpenAlert } from '@/domain/alerts/thresholdSettings';
import type { Threshold } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { METRIC_KEYS } from '@/domain/metrics';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePushPrompt } from '@/hooks/usePushPrompt';

import { CropPresets } from './CropPresets';
import { createInputRefs } from './formOptions';
import {
  createFormValues,
  getChanges,
  mapMetrics,
  mergeFormValues,
  type ThresholdFormValues,
} from './formValues';
import { ThresholdCard } from './ThresholdCard';
import { listInvalidFields } from './validateFields';

interface ThresholdsFormProps {
  greenhouse: Greenhouse;
  thresholds: Threshold[];
}

export function ThresholdsForm({ greenhouse, thresholds }: ThresholdsFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSetup = useLocalSearchParams().setup === 'true';
  const updateThresholds = useCallable('updateThresholds');
  const { shouldPrompt, requestPermission } = usePushPrompt();
  const [inputRefs] = useState(() => mapMetrics(createInputRefs));
  const storedValues = useMemo(
    () => createFormValues(thresholds, greenhouse.dayHours),
    [thresholds, greenhouse.dayHours],
  );

  const form = useAppForm({
    defaultValues: storedValues,
    onSubmit: ({ value }) => saveValues(value),
    onSubmitInvalid: ({ value }) => focusFirstInvalidField(value),
  });
  const hasChanges = useSelector(form.store, (state) => !isDeepEqual(state.values, storedValues));
  const { discardDialog, exitForm } = useFormExit(hasChanges);

  const setValues = useCallback(
    (values: ThresholdFormValues) => {
      for (const metric of METRIC_KEYS) form.setFieldValue(metric, values[metric]);
      form.setFieldValue('dayHours', values.dayHours);
      void form.validateAllFields('change');
    },
    [form],
  );

  // What another editor saves enters the fields that this user has not edited, so that this user's
  // save does not undo it.
  const baseValues = useRef(storedValues);
  useEffect(() => {
    if (baseValues.current === storedValues) return;
    setValues(mergeFormValues(form.state.values, baseValues.current, storedValues));
    baseValues.current = storedValues;
  }, [form, setValues, storedValues]);

  function openGreenhouse(): void {
    router.dismissTo(getGreenhousePath(greenhouse.id));
  }

  async function saveValues(values: ThresholdFormValues): Promise<void> {
    const changes = getChanges(values, storedValues);
    const result = await updateThresholds.call({ greenhouseId: greenhouse.id, ...changes });
    if (result.status !== 'success') return;

    exitForm({ message: t('thresholds.saved') }, openGreenhouse);
    if (shouldPrompt && changes.thresholds.some(canOpenAlert)) void requestPermission();
  }

  /** The focus also scrolls the field into view. */
  function focusFirstInvalidField(values: ThresholdFormValues): void {
    const [inputRef] = METRIC_KEYS.flatMap((metric) =>
      listInvalidFields(metric, values[metric]).map((field) => inputRefs[metric][field]),
    );
    inputRef?.current?.focus();
  }

  const headerSaveButton = (
    <form.SubmitButton
      label={t('common.save')}
      variant="text"
      compact
      disabled={!isOnline}
      style={TEXT_ACTION_STYLE}
    />
  );
  return (
    <form.AppForm>
      <PushedScreen
        title={t('thresholds.title')}
        subtitle={greenhouse.name}
        action={hasChanges ? headerSaveButton : undefined}
      >
        <ScreenScrollView width="form">
          <CropPresets
            greenhouseType={greenhouse.type}
            prominent={isSetup || thresholds.length === 0}
            getValues={() => form.state.values}
            setValues={setValues}
          />
          {METRIC_KEYS.map((metric) => (
            <ThresholdCard
              key={metric}
              form={form}
              greenhouse={greenhouse}
              metric={metric}
              inputRefs={inputRefs[metric]}
            />
          ))}
          <form.SubmitButton label={t('thresholds.save')} disabled={!isOnline} showInvalidNotice />
          {isSetup && (
            <Button label={t('thresholds.skip')} variant="text" onPress={openGreenhouse} />
          )}
        </ScreenScrollView>
        {discardDialog}
      </PushedScreen>
    </form.AppForm>
  );
}
