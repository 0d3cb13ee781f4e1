import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { joinClassNames } from '@/utils/classNames';
import { getErrorMessage } from '@/utils/errorMessage';

import { ListCell } from './ListCell';
import { Notice } from './Notice';
import { type QueryResult, QueryState } from './QueryState';
import { ListSkeleton } from './Skeleton';

interface InfiniteQueryResult<Item> extends QueryResult<{ pages: { results: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

type ListLayout = 'cards' | 'grid' | 'divided';

interface PagedListProps<Item> {
  query: InfiniteQueryResult<Item>;
  renderItem: (item: Item) => ReactElement;
  keyExtractor: (item: Item) => string;
  empty: ReactNode;
  /** `cards`: one column with gaps. `grid`: two columns. `divided`: rows of a single card. */
  layout?: ListLayout;
  /** Scrolls with the list, inside the gutters, in every state. */
  header?: ReactNode;
  /** Shown while the first or the next page loads. */
  skeleton?: ReactNode;
  /** Runs on pull to refresh, in addition to the query's `refetch`. */
  onRefresh?: () => unknown;
  listRef?: Ref<FlashListRef<Item>>;
}

/** Each cell has 6 points of padding, so the gutter is 16 and the gap is 12. */
const LIST_PADDING = 10;

function getCellClassName(layout: ListLayout, index: number, itemCount: number): string {
  if (layout !== 'divided') {
    return 'grow p-1.5';
  }
  return joinClassNames(
    'mx-1.5 overflow-hidden border-x border-b border-border bg-card',
    index === 0 && 'mt-1.5 rounded-t-card border-t',
    index === itemCount - 1 && 'mb-1.5 rounded-b-card',
  );
}

/** A list over an RTK infinite query, with its loading, empty, error, refresh and paging states. */
export function PagedList<Item>({
  query,
  renderItem,
  keyExtractor,
  empty,
  layout = 'cards',
  header,
  skeleton = <ListSkeleton />,
  onRefresh,
  listRef,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = query.currentData?.pages.flatMap((page) => page.results) ?? [];

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={layout === 'grid' ? 2 : 1}
      keyExtractor={keyExtractor}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <View className={getCellClassName(layout, index, items.length)}>{renderItem(item)}</View>
      )}
      contentContainerStyle={{
        flexGrow: 1,
        padding: LIST_PADDING,
        paddingBottom: LIST_PADDING + bottomInset,
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <View className="gap-3 p-1.5">{header}</View> : null}
      ListEmptyComponent={
        <View className="grow p-1.5">
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View className="p-1.5">
          {query.isFetchingNextPage && skeleton}
          {query.isFetchNextPageError && !query.isFetching && (
            <Notice
              tone="warning"
              icon="alert-circle"
              message={getErrorMessage(query.error)}
              actions={[{ label: t('common.retry'), onPress: () => query.fetchNextPage() }]}
            />
          )}
        </View>
      }
    />
  );
}
