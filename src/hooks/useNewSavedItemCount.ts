import { useListSavedSearchesQuery } from '@/api/savedSearches';

/** Returns the sum of the new items in the user's saved searches. */
export function useNewSavedItemCount(): number {
  const { data } = useListSavedSearchesQuery();
  return data?.results.reduce((sum, search) => sum + search.newItemCount, 0) ?? 0;
}
