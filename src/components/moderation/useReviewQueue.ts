import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useCallback, useEffect, useState } from 'react';

import { isApiError } from '@/api/errors';
import type { ItemState, RejectReason, ReviewItem } from '@/api/generated';
import { itemsApi } from '@/api/items';
import {
  moderationApi,
  useApproveItemMutation,
  useListReviewItemsQuery,
  useRejectItemMutation,
} from '@/api/moderation';
import { resolveServerUrl } from '@/api/serverUrl';

export const POLLING_INTERVAL_MS = 30_000;
const QUEUE_PAGE = { limit: 6 };

type Decision = 'approved' | 'rejected';
type Conflict = Decision | 'edited' | 'withdrawn';

type ReviewResult = { itemId: string; title: string } & (
  { isSaved: true; outcome: Decision } | { isSaved: false; outcome: Conflict }
);

/** What happened to an item that changed while it was on screen, by its current state. */
const CONFLICT_BY_STATE: Record<ItemState, Conflict> = {
  pending_review: 'edited',
  withdrawn: 'withdrawn',
  rejected: 'rejected',
  active: 'approved',
  matched: 'approved',
  traded: 'approved',
};

export function getRevisionKey({ id, revision }: ReviewItem): string {
  return `${id}:${revision}`;
}

function usePhotoPrefetch(item: ReviewItem | undefined): void {
  useEffect(() => {
    if (item) {
      const urls = item.photos.flatMap(({ thumbnailUrl, fullUrl }) => [thumbnailUrl, fullUrl]);
      void Image.prefetch(urls.map(resolveServerUrl));
    }
  }, [item]);
}

/** Holds several waiting items, so that the next one shows without a request. */
export function useReviewQueue() {
  const query = useListReviewItemsQuery(QUEUE_PAGE, { refetchOnMountOrArgChange: true });
  const [approveItem] = useApproveItemMutation();
  const [rejectItem] = useRejectItemMutation();
  const [fetchItem] = itemsApi.useLazyGetItemQuery();
  // A refetch that began before a decision still lists the item, so the cache alone is not enough.
  const [finishedKeys, setFinishedKeys] = useState<string[]>([]);
  const [lastResult, setLastResult] = useState<ReviewResult | null>(null);
  const [currentItem, nextItem] =
    query.currentData?.results.filter((item) => !finishedKeys.includes(getRevisionKey(item))) ?? [];
  const { refetch } = query;

  usePhotoPrefetch(nextItem);
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  // Polling a queue that is not empty could replace the item just before the moderator's tap.
  moderationApi.endpoints.listReviewItems.useQuerySubscription(QUEUE_PAGE, {
    pollingInterval: useIsFocused() && !currentItem ? POLLING_INTERVAL_MS : 0,
  });

  async function resolveResult(item: ReviewItem, outcome: Decision, request: Promise<unknown>) {
    const subject = { itemId: item.id, title: item.title };
    try {
      await request;
      return { ...subject, isSaved: true, outcome } as const;
    } catch (error) {
      if (!isApiError(error) || error.code !== 'item_revision_stale') {
        throw error;
      }
      const { state } = await fetchItem({ itemId: item.id }).unwrap();
      return { ...subject, isSaved: false, outcome: CONFLICT_BY_STATE[state] } as const;
    }
  }

  async function decideItem(item: ReviewItem, outcome: Decision, request: Promise<unknown>) {
    setLastResult(await resolveResult(item, outcome, request));
    setFinishedKeys((keys) => [...keys.slice(-QUEUE_PAGE.limit), getRevisionKey(item)]);
  }

  return {
    query,
    currentItem,
    lastResult,
    approve: (item: ReviewItem) =>
      decideItem(
        item,
        'approved',
        approveItem({ itemId: item.id, itemApproval: { revision: item.revision } }).unwrap(),
      ),
    reject: (item: ReviewItem, reason: RejectReason, note: string) =>
      decideItem(
        item,
        'rejected',
        rejectItem({
          itemId: item.id,
          itemRejection: { revision: item.revision, reason, note },
        }).unwrap(),
      ),
  };
}
