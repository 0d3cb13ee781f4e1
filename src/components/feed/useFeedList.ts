import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import { type FeedArguments, useFeedInfiniteQuery } from '@/api/feed';
import type { ItemCard } from '@/api/generated';
import { resolveServerUrl } from '@/api/serverUrl';

/** Runs the feed query for a tab's list, which returns to the top on new filters or a tab press. */
export function useFeedList(feedArguments: FeedArguments) {
  const query = useFeedInfiniteQuery(feedArguments);
  const listRef = useRef<FlashListRef<ItemCard>>(null);
  useScrollToTop(listRef);

  const argumentsKey = JSON.stringify(feedArguments);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [argumentsKey]);

  // A later page arrives before it scrolls into view. A first page may be replaced by a keystroke.
  const latestPage = query.currentData?.pages.slice(1).at(-1);
  useEffect(() => {
    const paths = latestPage?.results.flatMap((item) => item.thumbnailUrl ?? []) ?? [];
    if (paths.length > 0) {
      void Image.prefetch(paths.map(resolveServerUrl), 'disk');
    }
  }, [latestPage]);

  return { query, listRef };
}
