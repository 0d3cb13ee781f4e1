import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ItemSummary } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { joinClassNames } from '@/utils/classNames';

import { BandLabel } from './BandLabel';
import { Photo } from './Photo';

interface ItemRowProps {
  item: Pick<ItemSummary, 'title' | 'band' | 'thumbnailUrl'>;
  photoSize?: number;
  onPress?: () => void;
  trailing?: ReactNode;
  /** Lines under the band. */
  children?: ReactNode;
  /** A row has no padding of its own. */
  className?: string;
}

export function ItemRow({
  item,
  photoSize = 52,
  onPress,
  trailing,
  children,
  className,
}: ItemRowProps) {
  const rowClassName = joinClassNames('flex-row items-center gap-3', className);
  const content = (
    <>
      <Photo url={item.thumbnailUrl} size={photoSize} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {item.title}
        </Text>
        <BandLabel band={item.band} />
        {children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`active:opacity-70 ${rowClassName}`}>
      {content}
    </Pressable>
  ) : (
    <View className={rowClassName}>{content}</View>
  );
}
