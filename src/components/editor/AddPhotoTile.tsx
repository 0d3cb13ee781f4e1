import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { PhotoSource } from '@/adapters/types';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface AddPhotoTileProps {
  source: PhotoSource;
  isLarge: boolean;
  onPress: () => Promise<void>;
}

export function AddPhotoTile({ source, isLarge, onPress }: AddPhotoTileProps) {
  const { t } = useTranslation();
  const { run } = useAsyncAction(onPress);
  const label = t(`editor.photos.${source}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={run}
      className="flex-1 items-center justify-center gap-1 rounded-control border border-dashed border-accent bg-card active:opacity-70"
    >
      <Icon
        name={source === 'camera' ? 'camera-outline' : 'images-outline'}
        size={isLarge ? 32 : 22}
        color="accent"
      />
      <Text
        variant={isLarge ? 'label' : 'caption'}
        weight="semibold"
        color="accent"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Pressable>
  );
}
