import { formOptions } from '@tanstack/react-form';
import { createRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { ThresholdField } from '@/domain/alerts/validateThreshold';
import { DEFAULT_DAY_HOURS, type Greenhouse } from '@/domain/greenhouses/types';
import type { MetricKey } from '@/domain/metrics';

import { createFormValues } from './formValues';

export const THRESHOLD_FORM_OPTIONS = formOptions({
  defaultValues: createFormValues([], DEFAULT_DAY_HOURS),
});

type InputRefs = Record<ThresholdField, RefObject<TextInput | null>>;

/** The props of a metric's card and of its parts. */
export interface MetricSectionProps {
  greenhouse: Greenhouse;
  metric: MetricKey;
  inputRefs: InputRefs;
}

export function createInputRefs(): InputRefs {
  return {
    min: createRef(),
    max: createRef(),
    nightMin: createRef(),
    nightMax: createRef(),
    delayMin: createRef(),
  };
}
