import { createTestStore } from '@test/testStore';

import { baseApi } from './baseApi';
import { definePagedQuery, type Page } from './pagination';

const { listLetters } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listLetters: definePagedQuery<Page<string>, { query: string }>(build, {
      query: (params) => ({ url: '/letters', params }),
      providesTags: [],
    }),
  }),
}).endpoints;

test('the next page is requested with the cursor and the same parameters', async () => {
  const { store, server } = createTestStore();
  server.onGet('/letters').reply(200, { results: ['a'], nextCursor: 'after-a' });

  await store.dispatch(listLetters.initiate({ query: 'x' }));
  await store.dispatch(listLetters.initiate({ query: 'x' }, { direction: 'forward' }));

  expect(server.history.get.map(({ params }) => params)).toEqual([
    { query: 'x', cursor: null },
    { query: 'x', cursor: 'after-a' },
  ]);
});
