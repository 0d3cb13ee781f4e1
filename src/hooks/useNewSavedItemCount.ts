import { useListSavedSearchesQuery } from '@/api/savedSearches';

/** Returns the sum of the new items in the user's saved searches. No event reports a new item. */
export function useNewSavedItemCount(): number {
  const { data } = useListSavedSearchesQuery(undefined, { refetchOnMountOrArgChange: true });
  return data?.results.reduce((sum, search) => sum + search.newItemCount, 0) ?? 0;
}
