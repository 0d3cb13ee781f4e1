import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ItemSummary, TradeRequestResponse } from '@/api/generated';
import { BandLabel } from '@/components/item/BandLabel';
import { BandMeter } from '@/components/item/BandMeter';
import { Photo } from '@/components/item/Photo';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface RequestItemsProps {
  request: TradeRequestResponse;
  isSender: boolean;
  /** Stacks the items at any width, which leaves room for their whole titles and ranges. */
  stacked?: boolean;
  onItemPress?: (itemId: string) => void;
}

/** What the viewer gets and gives in a request. */
export function RequestItems({
  request,
  isSender,
  stacked = false,
  onItemPress,
}: RequestItemsProps) {
  const { t } = useTranslation();
  const isStacked = useIsNarrowWindow() || stacked;
  const { offeredItem, targetItem } = request;
  const sideProps = { onPress: onItemPress, isStacked };

  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-1.5'}>
      <RequestItem
        label={t('requests.youGet')}
        item={isSender ? targetItem : offeredItem}
        {...sideProps}
      />
      {!isStacked && (
        <View className="h-[52px] justify-center">
          <IconCircle icon="swap-horizontal" tone="accent" size={26} />
        </View>
      )}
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
  isStacked: boolean;
}

function RequestItem({ label, item, onPress, isStacked }: RequestItemProps) {
  const language = useLanguage();
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={joinDetails(label, item.title, formatBand(item.band, language))}
      disabled={!onPress}
      onPress={() => onPress?.(item.id)}
      className={`flex-row active:opacity-70 ${isStacked ? 'gap-3' : 'flex-1 gap-2'}`}
    >
      <Photo url={item.thumbnailUrl} size={52} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="secondary" weight="semibold" numberOfLines={2} className="self-stretch">
          {item.title}
        </Text>
        {isStacked ? (
          <BandLabel band={item.band} variant="caption" />
        ) : (
          <View className="mt-auto">
            <BandMeter band={item.band} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
