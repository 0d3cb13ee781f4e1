import { generatedApi } from './generated';

const searchListMutation = {
  invalidatesTags: (_result: unknown, error: unknown) =>
    error ? [] : (['SavedSearches'] as const),
};

const savedSearchesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listSavedSearches: { providesTags: ['SavedSearches'] },
    saveSearch: searchListMutation,
    markSearchOpened: {
      // The cached results of the search may be older than the items that it counted.
      invalidatesTags: (_result, error) => (error ? [] : ['SavedSearches', 'Feed']),
    },
    deleteSavedSearch: searchListMutation,
  },
});

export const {
  useDeleteSavedSearchMutation,
  useListSavedSearchesQuery,
  useMarkSearchOpenedMutation,
  useSaveSearchMutation,
} = savedSearchesApi;
