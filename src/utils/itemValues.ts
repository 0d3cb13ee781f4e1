import type { ItemCondition, ItemDetail, ItemMode } from '@/api/generated';

export interface DraftPhoto {
  source: 'device' | 'server';
  /** The file name of a `device` photo, or the key of a `server` photo. */
  id: string;
}

/** The editor's form state, which may be incomplete. */
export interface ItemValues {
  photos: DraftPhoto[];
  title: string;
  description: string;
  categoryId: string | null;
  condition: ItemCondition | null;
  band: number | null;
  openToAll: boolean;
  wantedCategoryIds: string[];
  mode: ItemMode;
  /** Any timestamp on the auction's last day. */
  auctionEndDate: string | null;
}

export const EMPTY_ITEM_VALUES: ItemValues = {
  photos: [],
  title: '',
  description: '',
  categoryId: null,
  condition: null,
  band: null,
  openToAll: true,
  wantedCategoryIds: [],
  mode: 'direct',
  auctionEndDate: null,
};

export function getItemValues(item: ItemDetail): ItemValues {
  return {
    photos: item.photoKeys.map((key) => ({ source: 'server', id: key })),
    title: item.title,
    description: item.description,
    categoryId: item.categoryId,
    condition: item.condition,
    band: item.band,
    openToAll: item.openToAll,
    wantedCategoryIds: item.wantedCategoryIds,
    mode: item.mode,
    auctionEndDate: item.auctionEndsAt,
  };
}

export function listFileNames(photos: DraftPhoto[]): string[] {
  return photos.filter(({ source }) => source === 'device').map(({ id }) => id);
}
