import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export type SheetAction = Pick<
  MenuRowProps,
  'icon' | 'label' | 'description' | 'destructive' | 'onPress'
>;

interface ActionSheetProps extends SheetVisibilityProps {
  title?: string;
  cancelLabel?: string;
  /** `false` entries are skipped. The sheet closes before an action's `onPress` runs. */
  actions: readonly (SheetAction | false)[];
}

export function ActionSheet({ open, onClose, title, cancelLabel, actions }: ActionSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      footer={
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      }
    >
      <View className="-mx-3">
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <MenuRow
              key={action.label}
              {...action}
              trailing={null}
              onPress={() => {
                onClose();
                return action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
