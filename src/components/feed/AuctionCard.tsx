import type { ItemCard } from '@/api/generated';
import { AuctionCountdown } from '@/components/item/AuctionCountdown';
import { ItemRow } from '@/components/item/ItemRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCities } from '@/hooks/useCities';
import { useWantedLabel } from '@/hooks/useWantedLabel';
import { joinDetails } from '@/utils/text';

export const AUCTION_PHOTO_SIZE = 100;

export function AuctionCard({ item, onPress }: { item: ItemCard; onPress: () => void }) {
  const { getCityName } = useCities();
  const wantedLabel = useWantedLabel(item);
  return (
    <Card onPress={onPress} className="p-2.5">
      <ItemRow item={item} photoSize={AUCTION_PHOTO_SIZE}>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinDetails(getCityName(item.cityCode), wantedLabel)}
        </Text>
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
