import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, type DialogProps } from './Dialog';
import { OptionList, type OptionListProps } from './OptionList';
import type { OptionValue } from './options';

type PickerDialogProps<Value extends OptionValue> = Omit<OptionListProps<Value>, 'multiple'> &
  Pick<DialogProps, 'visible' | 'title' | 'onDismiss'>;

/** A choice dismisses the dialog. */
export function PickerDialog<Value extends OptionValue>({
  visible,
  title,
  onDismiss,
  onSelect,
  ...listProps
}: PickerDialogProps<Value>): ReactElement {
  const { t } = useTranslation();

  function handleSelect(value: Value): void {
    onDismiss();
    onSelect(value);
  }

  return (
    <Dialog
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      dismissOnBackdropPress
      scrollable={false}
      actions={[{ label: t('common.cancel'), variant: 'outline', onPress: onDismiss }]}
    >
      <OptionList {...listProps} onSelect={handleSelect} />
    </Dialog>
  );
}
