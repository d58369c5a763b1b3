import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, type LayoutRectangle, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { OptionValue, SingleChoiceProps } from './options';
import { Pill } from './Pill';
import { PillRow } from './PillRow';

/** A row of pills that keeps the selected one centred in the window. */
export function PillPicker<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SingleChoiceProps<Value>): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [centreOffsets, setCentreOffsets] = useState(new Map<Value, number>());
  const selectedOffset = centreOffsets.get(value);

  useEffect(() => {
    if (selectedOffset === undefined) return;
    const x = Math.max(selectedOffset - windowWidth / 2, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, windowWidth, isMotionReduced]);

  function storeCentreOffset(optionValue: Value, { x, width }: LayoutRectangle): void {
    setCentreOffsets((offsets) => new Map(offsets).set(optionValue, x + width / 2));
  }

  return (
    <PillRow role="radiogroup" aria-label={label} scrollRef={scrollRef}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled || option.disabled}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => storeCentreOffset(option.value, nativeEvent.layout)}
        />
      ))}
    </PillRow>
  );
}
