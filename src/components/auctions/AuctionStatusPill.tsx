import { useTranslation } from 'react-i18next';

import type { OwnAuction } from '@/api/generated';
import { ItemStatePill } from '@/components/item/ItemStatePill';
import { TimeLeftPill } from '@/components/item/TimeLeftPill';
import { Pill } from '@/components/ui/Pill';
import { useNow } from '@/hooks/useNow';

import { getAuctionPhase } from './auctionPhase';

export function AuctionStatusPill({ auction }: { auction: OwnAuction }) {
  const { t } = useTranslation();
  switch (getAuctionPhase(auction, useNow())) {
    case 'live':
    case 'ended':
      return <TimeLeftPill endsAt={auction.endsAt} />;
    case 'choosing':
      return <Pill tone="accent" icon="hammer-outline" label={t('requests.auction.choosing')} />;
    case 'withdrawn':
      return <ItemStatePill state="withdrawn" />;
    case 'inactive':
      return <ItemStatePill state={auction.item.state} />;
  }
}
