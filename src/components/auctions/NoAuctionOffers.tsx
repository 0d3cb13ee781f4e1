import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OwnAuction } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/useNow';

import { getAuctionPhase } from './auctionPhase';

/** Says why an auction has no offers, and what its owner can do next. */
export function NoAuctionOffers({ auction }: { auction: OwnAuction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = getAuctionPhase(auction, useNow());
  // The offer count and the list are fetched separately, so `choosing` can briefly have no offer.
  const textKey = phase === 'choosing' ? 'ended' : phase;
  const itemId = auction.item.id;

  function getAction() {
    if (textKey === 'ended') {
      const onPress = () => navigation.navigate('ItemEditor', { itemId });
      return { label: t('requests.auction.editListing'), onPress };
    }
    const onPress = () => navigation.navigate('ItemDetail', { itemId });
    return textKey === 'withdrawn'
      ? { label: t('requests.auction.relist'), onPress }
      : { label: t('requests.auction.viewListing'), variant: 'tinted' as const, onPress };
  }

  return (
    <EmptyState
      variant="card"
      icon="hammer-outline"
      title={t(`requests.auction.${textKey}Title`)}
      message={t(`requests.auction.${textKey}Message`)}
      action={getAction()}
    />
  );
}
