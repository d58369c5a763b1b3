import type { ReactElement } from 'react';

import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputModes';

type DateFieldProps = Omit<DateTimeInputProps, 'mode'>;

/** `value` is `yyyy-MM-dd`. */
export function DateField(props: DateFieldProps): ReactElement {
  return <DateTimeInput {...props} mode="date" />;
}
