import type { ReactElement } from 'react';

import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputModes';

export type TimeFieldProps = Omit<DateTimeInputProps, 'mode' | 'minDate' | 'maxDate'>;

/** `value` is `HH:mm`. */
export function TimeField(props: TimeFieldProps): ReactElement {
  return <DateTimeInput {...props} mode="time" />;
}
