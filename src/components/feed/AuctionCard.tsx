import { View } from 'react-native';

import type { ItemCard } from '@/api/generated';
import { AuctionCountdown } from '@/components/item/AuctionCountdown';
import { ItemRow } from '@/components/item/ItemRow';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SecureTraderBadge } from '@/components/user/SecureTraderBadge';
import { useCities } from '@/hooks/useCities';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useWantedLabel } from '@/hooks/useWantedLabel';
import { joinDetails } from '@/utils/text';

export function useAuctionPhotoSize(): number {
  return useIsNarrowWindow() ? 72 : 100;
}

export function AuctionCard({ item, onPress }: { item: ItemCard; onPress: () => void }) {
  const { getCityName } = useCities();
  const wantedLabel = useWantedLabel(item);
  const photoSize = useAuctionPhotoSize();
  return (
    <Card onPress={onPress} className="p-2.5">
      <ItemRow item={item} photoSize={photoSize}>
        <View className="flex-row items-center gap-1">
          {item.ownerSecureTrader && <SecureTraderBadge iconOnly />}
          <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
            {joinDetails(getCityName(item.cityCode), wantedLabel)}
          </Text>
        </View>
        {item.auctionEndsAt ? (
          <AuctionCountdown
            className="mt-1"
            endsAt={item.auctionEndsAt}
            offerCount={item.offerCount}
          />
        ) : null}
      </ItemRow>
    </Card>
  );
}

export function AuctionListSkeleton() {
  const photoSize = useAuctionPhotoSize();
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <View style={{ width: photoSize, height: photoSize }}>
            <Skeleton className="flex-1 rounded-xl" />
          </View>
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 w-5/6 rounded-full" />
            <Skeleton className="h-3 w-2/3 rounded-full" />
            <Skeleton className="h-3 w-3/4 rounded-full" />
            <Skeleton className="h-6 w-1/2 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
