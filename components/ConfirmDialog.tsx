import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedPress } from '@/hooks/useGuardedPress';

import { Dialog, type DialogProps } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'visible' | 'title' | 'onDismiss' | 'error' | 'children'
> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** While a returned promise is pending, the dialog shows progress and cannot be dismissed. */
  onConfirm: () => unknown;
  confirmDisabled?: boolean;
  destructive?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  confirmDisabled = false,
  destructive = false,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { handlePress, isPending } = useGuardedPress(onConfirm);

  function dismissUnlessPending(): void {
    if (!isPending) onDismiss();
  }

  return (
    <Dialog
      {...dialogProps}
      onDismiss={dismissUnlessPending}
      actions={[
        {
          label: cancelLabel ?? t('common.cancel'),
          variant: 'outline',
          disabled: isPending,
          onPress: onDismiss,
        },
        {
          label: confirmLabel,
          variant: destructive ? 'destructive' : 'primary',
          disabled: confirmDisabled,
          loading: isPending,
          onPress: () => void handlePress(),
        },
      ]}
    >
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
    </Dialog>
  );
}
