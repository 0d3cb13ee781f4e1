import type { EndpointBuilder, TagDescription } from '@reduxjs/toolkit/query';

import type { ApiBaseQuery, ApiRequest } from './baseApi';
import type { TagType } from './tags';

export interface Page<Result> {
  results: Result[];
  nextCursor: string | null;
}

type Tags = readonly TagDescription<TagType>[];

interface PagedQueryOptions<Arg> {
  /** Returns the request without `cursor`. */
  query: (arg: Arg) => ApiRequest;
  providesTags: Tags | ((arg: Arg) => Tags);
  /** In seconds. Overrides the API's default. */
  keepUnusedDataFor?: number;
}

/** Defines an infinite query over a cursor-paged list, from its generated response and argument types. */
export function definePagedQuery<Response extends Page<unknown>, Arg = void>(
  build: EndpointBuilder<ApiBaseQuery, TagType, 'api'>,
  { query, providesTags, keepUnusedDataFor }: PagedQueryOptions<Arg>,
) {
  return build.infiniteQuery<Response, Arg, string | null>({
    keepUnusedDataFor,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request = query(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
    providesTags: (_result, _error, arg) =>
      typeof providesTags === 'function' ? providesTags(arg) : providesTags,
  });
}
