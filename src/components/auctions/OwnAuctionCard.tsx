import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnAuction } from '@/api/generated';
import { useAuctionPhotoSize } from '@/components/feed/AuctionCard';
import { ItemRow } from '@/components/item/ItemRow';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';

import { AuctionStatusPill } from './AuctionStatusPill';

export function OwnAuctionCard({ auction }: { auction: OwnAuction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoSize = useAuctionPhotoSize();
  const { id, state, offerCount } = auction.item;
  const offerLabel =
    offerCount > 0 ? t('common.item.offerCount', { count: offerCount }) : t('common.item.noOffers');

  return (
    <Card className="p-2.5" onPress={() => navigation.navigate('AuctionOffers', { itemId: id })}>
      <ItemRow item={auction.item} photoSize={photoSize}>
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <AuctionStatusPill auction={auction} />
          {state === 'active' && (
            <Pill label={offerLabel} tone={offerCount > 0 ? 'success' : 'neutral'} />
          )}
        </View>
      </ItemRow>
    </Card>
  );
}
