import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface WheelSheetProps extends SheetVisibilityProps {
  title: string;
  children: ReactNode;
}

/** A sheet for a picker wheel. It is not draggable, because its pan gesture would cancel the wheel's. */
export function WheelSheet(props: WheelSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...props}
      draggable={false}
      footer={<Button label={t('common.done')} onPress={props.onClose} />}
    />
  );
}
