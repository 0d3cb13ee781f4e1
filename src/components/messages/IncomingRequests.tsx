import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inbox, TradeRequestResponse } from '@/api/generated';
import { useTradeRequestsInfiniteQuery } from '@/api/tradeRequests';
import { CloseRequestSheet } from '@/components/requests/CloseRequestSheet';
import { IncomingRequestCard } from '@/components/requests/IncomingRequestCard';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useSheetSubject } from '@/hooks/useSheetSubject';

import { AuctionOffersRow } from './AuctionOffersRow';

/** Keeps the chats within reach when many requests are pending. */
const INITIAL_VISIBLE_COUNT = 3;
const VISIBLE_COUNT_STEP = 10;

/** The top section of Messages: direct requests, then one row per auction with offers. */
export function IncomingRequests({ inbox }: { inbox: Inbox }) {
  const { t } = useTranslation();
  const query = useTradeRequestsInfiniteQuery({ direction: 'incoming' });
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  const decline = useSheetSubject<TradeRequestResponse>();
  const requests = query.currentData?.pages.flatMap((page) => page.results) ?? [];
  const totalCount = inbox.requestCount + inbox.auctionOfferCount;
  const hiddenCount = inbox.requestCount - visibleCount;

  async function handleShowMore() {
    const nextCount = visibleCount + VISIBLE_COUNT_STEP;
    if (requests.length < nextCount && query.hasNextPage) {
      await query.fetchNextPage().unwrap();
    }
    setVisibleCount(nextCount);
  }

  return (
    <>
      {totalCount > 0 && <SectionHeading title={t('messages.requests')} count={totalCount} />}
      {inbox.requestCount > 0 && (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
          {() =>
            requests
              .slice(0, visibleCount)
              .map((request) => (
                <IncomingRequestCard
                  key={request.id}
                  request={request}
                  onDecline={() => decline.openSheet(request)}
                />
              ))
          }
        </QueryState>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="tinted"
          size="medium"
          label={t('messages.showMoreRequests', {
            count: Math.min(hiddenCount, VISIBLE_COUNT_STEP),
          })}
          onPress={handleShowMore}
        />
      )}
      {inbox.auctions.map((auction) => (
        <AuctionOffersRow key={auction.item.id} auction={auction} />
      ))}
      <CloseRequestSheet {...decline.visibility} request={decline.subject} action="decline" />
    </>
  );
}
