import { generatedApi } from './generated';

const searchListMutation = {
  invalidatesTags: (_result: unknown, error: unknown) =>
    error ? [] : (['SavedSearches'] as const),
};

export const savedSearchesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listSavedSearches: { providesTags: ['SavedSearches'] },
    saveSearch: searchListMutation,
    markSearchOpened: searchListMutation,
    deleteSavedSearch: searchListMutation,
  },
});

export const {
  useDeleteSavedSearchMutation,
  useListSavedSearchesQuery,
  useMarkSearchOpenedMutation,
  useSaveSearchMutation,
} = savedSearchesApi;
