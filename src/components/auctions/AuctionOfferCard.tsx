import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TradeRequestResponse } from '@/api/generated';
import { ItemRow } from '@/components/item/ItemRow';
import { ReceivedNote } from '@/components/requests/ReceivedNote';
import { RequestStatePill } from '@/components/requests/RequestStatePill';
import { SenderCity } from '@/components/requests/SenderCity';
import { Card } from '@/components/ui/Card';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { TextLink } from '@/components/ui/TextLink';
import { TraderName } from '@/components/user/TraderName';
import { TraderStats } from '@/components/user/TraderStats';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { getTraderName } from '@/utils/traderName';

interface AuctionOfferCardProps {
  offer: TradeRequestResponse;
  selected: boolean;
  onSelect: () => void;
  onDecline: () => void;
}

/** One offer in the comparison view. The selected offer also shows its note and its actions. */
export function AuctionOfferCard({ offer, selected, onSelect, onDecline }: AuctionOfferCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowWindow();
  const navigation = useNavigation();
  const { offeredItem, fromUser, state } = offer;
  const row = (
    <ItemRow item={offeredItem} photoSize={isNarrow ? 52 : 72}>
      <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
        <TraderName user={fromUser} variant="caption" weight="medium" />
        <TraderStats user={fromUser} variant="caption" />
        <SenderCity request={offer} />
      </View>
      {state !== 'pending' && (
        <View className="items-start pt-0.5">
          <RequestStatePill state={state} />
        </View>
      )}
    </ItemRow>
  );

  if (state !== 'pending') {
    return <Card className="px-3 py-2.5">{row}</Card>;
  }
  const band = formatBand(offeredItem.band, language);
  return (
    <View className="rounded-card border border-border bg-card">
      <SelectableCard
        label={joinDetails(offeredItem.title, band, getTraderName(fromUser, t))}
        selected={selected}
        onPress={onSelect}
        className="-m-px"
      >
        {row}
      </SelectableCard>
      {selected && (
        <View className="px-3">
          <ReceivedNote request={offer} className="mt-3" />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <TextLink
              label={t('requests.auction.viewItem')}
              onPress={() => navigation.navigate('ItemDetail', { itemId: offeredItem.id })}
            />
            <TextLink
              label={t('requests.auction.viewTrader')}
              onPress={() => navigation.navigate('TraderProfile', { userId: fromUser.id })}
            />
            <TextLink label={t('requests.decline.action')} color="muted" onPress={onDecline} />
          </View>
        </View>
      )}
    </View>
  );
}
