import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, type DialogProps } from './Dialog';
import { OptionList, type OptionListProps } from './OptionList';
import type { OptionValue } from './options';

type PickerDialogProps<Value extends OptionValue> = OptionListProps<Value> &
  Pick<DialogProps, 'visible' | 'title' | 'onDismiss'>;

/** A single choice dismisses the dialog. With `multiple`, it stays open until Done. */
export function PickerDialog<Value extends OptionValue>({
  visible,
  title,
  onDismiss,
  onSelect,
  ...listProps
}: PickerDialogProps<Value>): ReactElement {
  const { t } = useTranslation();

  function handleSelect(value: Value): void {
    if (!listProps.multiple) onDismiss();
    onSelect(value);
  }

  return (
    <Dialog
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      dismissOnBackdropPress
      scrollable={false}
      actions={[
        listProps.multiple
          ? { label: t('common.done'), onPress: onDismiss }
          : { label: t('common.cancel'), variant: 'outline', onPress: onDismiss },
      ]}
    >
      <OptionList {...listProps} onSelect={handleSelect} />
    </Dialog>
  );
}
