import { generatedApi } from './generated';

/** Reference data, which changes rarely. */
export const catalogApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listCategories: { providesTags: ['Categories'] },
    // The list is constant, so a `resync` repeats only a failed request.
    listCities: { providesTags: (cities) => (cities ? [] : ['Cities']) },
  },
});

export const { useListCategoriesQuery, useListCitiesQuery } = catalogApi;
