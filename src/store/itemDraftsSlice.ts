import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemValues } from '@/utils/itemValues';

/** The draft id of a new item. An edit's draft id is the item's id. */
export const NEW_ITEM_DRAFT_ID = 'new';

export interface ItemDraft {
  /** Generated once, so that a repeated save cannot create a second item. */
  itemId: string;
  stepIndex: number;
  values: ItemValues;
}

interface ItemDraftsState {
  draftById: Partial<Record<string, ItemDraft>>;
  /** The server's key for each draft photo that has been uploaded. */
  photoKeyByFileName: Partial<Record<string, string>>;
}

export const itemDraftsSlice = createSlice({
  name: 'itemDrafts',
  initialState: (): ItemDraftsState => ({ draftById: {}, photoKeyByFileName: {} }),
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ draftId: string; draft: ItemDraft }>) {
      state.draftById[payload.draftId] = payload.draft;
    },
    draftDeleted(state, { payload: draftId }: PayloadAction<string>) {
      delete state.draftById[draftId];
    },
    photoUploaded(state, { payload }: PayloadAction<{ fileName: string; key: string }>) {
      state.photoKeyByFileName[payload.fileName] = payload.key;
    },
    photoKeysDeleted(state, { payload: fileNames }: PayloadAction<string[]>) {
      fileNames.forEach((fileName) => delete state.photoKeyByFileName[fileName]);
    },
  },
});

export const { draftSaved, draftDeleted, photoUploaded, photoKeysDeleted } =
  itemDraftsSlice.actions;
