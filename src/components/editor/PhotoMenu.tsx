import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';

interface PhotoMenuProps extends SheetVisibilityProps {
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function PhotoMenu(props: PhotoMenuProps) {
  const { open, onClose, index, photoCount, onMove, onRemove } = props;
  const { t } = useTranslation();
  return (
    <ActionSheet
      open={open}
      onClose={onClose}
      title={t('item.photos.label', { position: index + 1, total: photoCount })}
      actions={[
        index > 0 && {
          icon: 'star-outline',
          label: t('editor.photos.makeCover'),
          onPress: () => onMove(0),
        },
        index > 1 && {
          icon: 'arrow-back',
          label: t('editor.photos.moveEarlier'),
          onPress: () => onMove(index - 1),
        },
        index < photoCount - 1 && {
          icon: 'arrow-forward',
          label: t('editor.photos.moveLater'),
          onPress: () => onMove(index + 1),
        },
        { icon: 'trash-outline', label: t('common.remove'), destructive: true, onPress: onRemove },
      ]}
    />
  );
}
