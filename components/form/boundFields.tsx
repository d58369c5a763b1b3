import type { ReactElement } from 'react';

import type { OptionValue } from '../options';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';
import { ToggleRow, type ToggleRowProps } from '../ToggleRow';
import { useChoiceBinding, useTextBinding } from './fieldBindings';
import { FieldMessage } from './FieldMessage';
import { NumberField, type NumberFieldProps } from './NumberField';
import { PasswordField } from './PasswordField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';

type BoundProps<Props> = Omit<Props, 'value' | 'onChange'>;
type BoundTextProps<Props> = BoundProps<Props> & { submitOnReturn?: boolean };

function BoundTextField({
  submitOnReturn = false,
  ...props
}: BoundTextProps<TextFieldProps>): ReactElement {
  return <TextField {...props} {...useTextBinding(submitOnReturn, props.error)} />;
}

function BoundPasswordField({
  submitOnReturn = false,
  ...props
}: BoundTextProps<TextFieldProps>): ReactElement {
  return <PasswordField {...props} {...useTextBinding(submitOnReturn, props.error)} />;
}

function BoundNumberField({
  submitOnReturn = false,
  ...props
}: BoundTextProps<NumberFieldProps>): ReactElement {
  return <NumberField {...props} {...useTextBinding(submitOnReturn, props.error)} />;
}

function BoundSelectField(props: SelectFieldProps<OptionValue>): ReactElement {
  return <SelectField {...props} {...useChoiceBinding<OptionValue>(props.error)} />;
}

function BoundTimeField(props: BoundProps<TimeFieldProps>): ReactElement {
  return <TimeField {...props} {...useChoiceBinding<string>(props.error)} />;
}

function BoundSegmentedControl(
  props: BoundProps<SegmentedControlProps<OptionValue>>,
): ReactElement {
  const { error, ...binding } = useChoiceBinding<OptionValue>();
  return (
    <>
      <SegmentedControl {...props} {...binding} />
      <FieldMessage error={error} />
    </>
  );
}

function BoundToggleRow(props: BoundProps<ToggleRowProps>): ReactElement {
  const { error, ...binding } = useChoiceBinding<boolean>();
  return (
    <>
      <ToggleRow {...props} {...binding} />
      <FieldMessage error={error} />
    </>
  );
}

/** Each takes its value, change handler and validation error from the enclosing `form.AppField`. */
export const boundFields = {
  TextField: BoundTextField,
  PasswordField: BoundPasswordField,
  NumberField: BoundNumberField,
  SelectField: BoundSelectField,
  TimeField: BoundTimeField,
  SegmentedControl: BoundSegmentedControl,
  ToggleRow: BoundToggleRow,
};
