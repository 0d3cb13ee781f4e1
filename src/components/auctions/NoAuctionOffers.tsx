import { useTranslation } from 'react-i18next';

import type { OwnAuction } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/useNow';

import { getAuctionPhase } from './auctionPhase';

/** Says why an auction has no offers, and what its owner can do next. */
export function NoAuctionOffers({ auction }: { auction: OwnAuction }) {
  const { t } = useTranslation();
  const phase = getAuctionPhase(auction, useNow());
  // The offer count and the list are fetched separately, so `choosing` can briefly have no offer.
  const textKey = phase === 'choosing' ? 'ended' : phase;
  return (
    <EmptyState
      variant="card"
      icon="hammer-outline"
      title={t(`requests.auction.${textKey}Title`)}
      message={t(`requests.auction.${textKey}Message`)}
    />
  );
}
