import { cacheResponse } from './cacheResponse';
import { generatedApi, type ItemDetail, type UploadedPhotos } from './generated';

const UPLOAD_TIMEOUT_MS = 90_000;

interface PhotoUploadArg {
  itemId: string;
  form: FormData;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

function cacheItem(item: ItemDetail) {
  return generatedApi.util.upsertQueryEntries([
    { endpointName: 'getItem', arg: { itemId: item.id }, value: item },
  ]);
}

/** The options of a mutation that responds with the user's own changed item. */
const ownItemMutation = {
  invalidatesTags: ['OwnItems', 'Feed', 'TradeRequests'] as const,
  onQueryStarted: cacheResponse(cacheItem),
};

export const itemsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getItem: { providesTags: (_item, _error, { itemId }) => [{ type: 'Item', id: itemId }] },
      countOwnItems: { providesTags: ['OwnItems'] },
      saveItem: ownItemMutation,
      withdrawItem: ownItemMutation,
      relistItem: ownItemMutation,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      // The generated `uploadPhotos` sends JSON and reports no progress.
      uploadPhotoForm: build.mutation<UploadedPhotos, PhotoUploadArg>({
        query: ({ itemId, form, onProgress }) => ({
          url: `/items/${itemId}/photos`,
          method: 'POST',
          body: form,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        }),
      }),
    }),
  });

export const {
  useAssessItemEditMutation,
  useCountOwnItemsQuery,
  useGetItemQuery,
  useRelistItemMutation,
  useSaveItemMutation,
  useWithdrawItemMutation,
} = itemsApi;
