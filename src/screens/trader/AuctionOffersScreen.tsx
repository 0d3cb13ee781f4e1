import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TradeRequestResponse } from '@/api/generated';
import { useAuctionOffersInfiniteQuery, useGetOwnAuctionQuery } from '@/api/ownAuctions';
import { AuctionMenu } from '@/components/auctions/AuctionMenu';
import { AuctionOfferCard } from '@/components/auctions/AuctionOfferCard';
import {
  AuctionOffersSkeleton,
  OfferListSkeleton,
} from '@/components/auctions/AuctionOffersSkeleton';
import { AuctionSummary } from '@/components/auctions/AuctionSummary';
import { ChooseOfferSheet } from '@/components/auctions/ChooseOfferSheet';
import { NoAuctionOffers } from '@/components/auctions/NoAuctionOffers';
import { OwnerActions } from '@/components/detail/OwnerActions';
import { CloseRequestSheet } from '@/components/requests/CloseRequestSheet';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSheetSubject } from '@/hooks/useSheetSubject';
import type { RootScreenProps } from '@/navigation/types';

export function AuctionOffersScreen({ navigation, route }: RootScreenProps<'AuctionOffers'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const auctionQuery = useGetOwnAuctionQuery({ itemId });
  const offersQuery = useAuctionOffersInfiniteQuery({ itemId });
  const [selectedOfferId, setSelectedOfferId] = useState<string>();
  const choice = useSheetSubject<TradeRequestResponse>();
  const decline = useSheetSubject<TradeRequestResponse>();

  const item = auctionQuery.currentData?.item;
  const offers = offersQuery.currentData?.pages.flatMap((page) => page.results) ?? [];
  const pendingOffers = offers.filter((offer) => offer.state === 'pending');
  const selectedOffer = pendingOffers.find((offer) => offer.id === selectedOfferId);
  const matchId = offers.find((offer) => offer.matchId !== null)?.matchId;

  function renderFooter() {
    if (matchId) {
      const openChat = () => navigation.navigate('Chat', { matchId });
      return (
        <Button label={t('requests.openChat')} icon="chatbubbles-outline" onPress={openChat} />
      );
    }
    if (pendingOffers.length > 0) {
      return (
        <Button
          label={t(selectedOffer ? 'requests.auction.choose' : 'requests.auction.selectFirst')}
          disabled={!selectedOffer}
          onPress={() => selectedOffer && choice.openSheet(selectedOffer)}
        />
      );
    }
    return (
      item?.offerCount === 0 && (
        <View className="flex-row gap-2.5">
          <OwnerActions item={item} />
        </View>
      )
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('requests.auction.title')}
          actions={item && <AuctionMenu item={item} />}
        />
      }
      footer={renderFooter()}
    >
      <QueryState
        query={{
          ...auctionQuery,
          refetch: () => Promise.all([auctionQuery.refetch(), offersQuery.refetch()]),
        }}
        skeleton={<AuctionOffersSkeleton />}
      >
        {(auction) => (
          <PagedList
            query={offersQuery}
            onRefresh={auctionQuery.refetch}
            keyExtractor={(offer) => offer.id}
            renderItem={(offer) => (
              <AuctionOfferCard
                offer={offer}
                selected={offer.id === selectedOfferId}
                onSelect={() => setSelectedOfferId(offer.id)}
                onDecline={() => decline.openSheet(offer)}
              />
            )}
            header={
              <AuctionSummary
                auction={auction}
                onPress={() => navigation.navigate('ItemDetail', { itemId })}
              />
            }
            skeleton={<OfferListSkeleton />}
            empty={<NoAuctionOffers auction={auction} />}
          />
        )}
      </QueryState>
      <ChooseOfferSheet
        {...choice.visibility}
        request={choice.subject}
        otherOfferCount={(item?.offerCount ?? 0) - 1}
      />
      <CloseRequestSheet {...decline.visibility} request={decline.subject} action="decline" />
    </Screen>
  );
}
