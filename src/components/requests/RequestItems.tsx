import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { ItemSummary, TradeRequestResponse } from '@/api/generated';
import { BandMeter } from '@/components/item/BandMeter';
import { Photo } from '@/components/item/Photo';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';
import { joinDetails } from '@/utils/text';

/** Below this window width, divided by the font scale, the two items stack. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

interface RequestItemsProps {
  request: TradeRequestResponse;
  isSender: boolean;
  onItemPress?: (itemId: string) => void;
}

/** What the viewer gets and gives in a request. */
export function RequestItems({ request, isSender, onItemPress }: RequestItemsProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const { offeredItem, targetItem } = request;
  const sideProps = { onPress: onItemPress, className: isStacked ? '' : 'flex-1' };

  return (
    <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-1.5'}>
      <RequestItem
        label={t('requests.youGet')}
        item={isSender ? targetItem : offeredItem}
        {...sideProps}
      />
      {!isStacked && <IconCircle icon="swap-horizontal" tone="accent" size={26} />}
      <RequestItem
        label={t('requests.youGive')}
        item={isSender ? offeredItem : targetItem}
        {...sideProps}
      />
    </View>
  );
}

interface RequestItemProps {
  label: string;
  item: ItemSummary;
  onPress?: (itemId: string) => void;
  className: string;
}

function RequestItem({ label, item, onPress, className }: RequestItemProps) {
  const language = useLanguage();
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={joinDetails(label, item.title, formatBand(item.band, language))}
      disabled={!onPress}
      onPress={() => onPress?.(item.id)}
      className={`flex-row items-center gap-2 active:opacity-70 ${className}`}
    >
      <Photo url={item.thumbnailUrl} size={52} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="secondary" weight="semibold" numberOfLines={2} className="self-stretch">
          {item.title}
        </Text>
        <BandMeter band={item.band} />
      </View>
    </Pressable>
  );
}
