import { generatedApi } from './generated';

/** Reference data, which changes rarely. */
export const catalogApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listCategories: { providesTags: ['Categories'] },
  },
});

export const { useListCategoriesQuery, useListCitiesQuery } = catalogApi;
