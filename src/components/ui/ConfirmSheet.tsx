import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message?: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  /** The sheet closes when this resolves. A rejection shows an error toast and keeps it open. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  open,
  onClose,
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  async function handleConfirm() {
    await onConfirm();
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button label={confirmLabel} icon={confirmIcon} onPress={handleConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
