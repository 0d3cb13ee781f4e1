import { useIsFocused } from '@react-navigation/native';

import { useListSavedSearchesQuery } from '@/api/savedSearches';

/** Sums the new items of the saved searches. No event reports one, so each visit refetches. */
export function useNewSearchResultCount(): number {
  const { data } = useListSavedSearchesQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  return data?.results.reduce((sum, search) => sum + search.newItemCount, 0) ?? 0;
}
