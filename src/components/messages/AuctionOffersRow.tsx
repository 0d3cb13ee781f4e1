import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnAuction } from '@/api/generated';
import { getAuctionPhase } from '@/components/auctions/auctionPhase';
import { Photo } from '@/components/item/Photo';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatTimeLeft } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** All the offers on one auction, as a row that opens their comparison. */
export function AuctionOffersRow({ auction }: { auction: OwnAuction }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const { item, endsAt, choiceEndsAt } = auction;
  const isLive = getAuctionPhase(auction, now) === 'live';

  return (
    <Card
      className="flex-row items-center gap-3 px-3 py-2.5"
      onPress={() => navigation.navigate('AuctionOffers', { itemId: item.id })}
    >
      <Photo url={item.thumbnailUrl} size={44} />
      <View className="flex-1">
        <Text weight="semibold">{t('messages.auctionOffers', { count: item.offerCount })}</Text>
        <Text variant="secondary" color="muted" numberOfLines={2}>
          {joinDetails(item.title, isLive ? formatTimeLeft(endsAt, language, now) : null)}
        </Text>
        {!isLive && (
          <Text variant="secondary" weight="semibold" color="accent">
            {joinDetails(
              t('requests.auction.choosing'),
              formatTimeLeft(choiceEndsAt, language, now),
            )}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}
