import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppThunk } from '@/store/types';

type CacheAction = UnknownAction | AppThunk<unknown>;

interface MutationLifecycle<Result> {
  dispatch: (thunk: AppThunk) => void;
  queryFulfilled: Promise<{ data: Result }>;
}

/** Sign-out aborts running queries, but a running mutation still receives its response. */
function dispatchUnlessSignedOut(action: CacheAction): AppThunk {
  return (dispatch, getState) => {
    if (getState().auth.status !== 'signedOut') {
      dispatch(action);
    }
  };
}

/** Returns an `onQueryStarted` that dispatches `createAction(result, arg)` after a success. */
export function cacheResponse<Result, Arg>(
  createAction: (result: Result, arg: Arg) => CacheAction,
) {
  return async (arg: Arg, { dispatch, queryFulfilled }: MutationLifecycle<Result>) => {
    // The caller handles a failure, through the mutation's result.
    const response = await queryFulfilled.catch(() => null);
    if (response) {
      dispatch(dispatchUnlessSignedOut(createAction(response.data, arg)));
    }
  };
}
