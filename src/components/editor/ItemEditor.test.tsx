import { renderWithProviders } from '@test/renderWithProviders';
import { createTestStore } from '@test/testStore';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import {
  draftSaved,
  NEW_ITEM_DRAFT_ID,
  photoKeysDeleted,
  photoUploaded,
} from '@/store/itemDraftsSlice';
import { clearSession } from '@/store/sessionThunks';
import { EMPTY_ITEM_VALUES, type ItemValues } from '@/utils/itemValues';

import { ItemEditor } from './ItemEditor';

jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openSettings: jest.fn().mockResolvedValue(undefined) }));

const FILE_NAME = 'cover.jpeg';
const VALUES: ItemValues = {
  ...EMPTY_ITEM_VALUES,
  photos: [{ source: 'device', id: FILE_NAME }],
  title: 'Berjer',
  categoryId: 'furniture',
  condition: 'good',
  band: 2,
};

/** Creates a store that holds a complete draft, whose photo was uploaded as `old-key`. */
async function createStoreWithDraft(stepIndex: number) {
  const testStore = createTestStore();
  await testStore.rehydration;
  const draft = { itemId: 'item-1', stepIndex, values: VALUES };
  testStore.store.dispatch(draftSaved({ draftId: NEW_ITEM_DRAFT_ID, draft }));
  testStore.store.dispatch(photoUploaded({ fileName: FILE_NAME, key: 'old-key' }));
  return testStore;
}

async function renderEditor(testStore: ReturnType<typeof createTestStore>) {
  const onSaved = jest.fn();
  testStore.server.onGet('/categories').reply(200, { results: [], nextCursor: null });
  await renderWithProviders(
    <ItemEditor onSaved={onSaved} onDraftDiscarded={jest.fn()} />,
    testStore,
  );
  return onSaved;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('photo_not_found uploads the file again and saves with the new key', async () => {
  const testStore = await createStoreWithDraft(2);
  const { server } = testStore;
  server.onPut('/items/item-1').replyOnce(409, { code: 'photo_not_found' });
  server.onPut('/items/item-1').reply(200, { id: 'item-1' });
  server.onPost('/items/item-1/photos').reply(200, { photoKeys: ['new-key'] });
  const onSaved = await renderEditor(testStore);

  await pressButton('Publish');

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  const sentKeys = server.history.put.map(({ data }) => JSON.parse(data).photoKeys);
  expect(sentKeys).toEqual([['old-key'], ['new-key']]);
});

test('a save deletes the draft and its files', async () => {
  const testStore = await createStoreWithDraft(2);
  testStore.server.onPut('/items/item-1').reply(200, { id: 'item-1' });
  const onSaved = await renderEditor(testStore);

  await pressButton('Publish');

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(testStore.store.getState().itemDrafts).toEqual({ draftById: {}, photoKeyByFileName: {} });
  expect(testStore.adapters.draftPhotos.deletePhoto).toHaveBeenCalledWith(FILE_NAME);
});

test('a failed photo can be uploaded again on its own', async () => {
  const testStore = await createStoreWithDraft(0);
  testStore.store.dispatch(photoKeysDeleted([FILE_NAME]));
  testStore.server.onPost('/items/item-1/photos').networkErrorOnce();
  testStore.server.onPost('/items/item-1/photos').reply(200, { photoKeys: ['new-key'] });
  await renderEditor(testStore);

  await pressButton('Photo 1 of 1: Upload failed');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1', busy: false })).toBeVisible();
  expect(testStore.server.history.post).toHaveLength(2);
});

describe('a denied camera permission', () => {
  beforeEach(async () => {
    const testStore = await createStoreWithDraft(0);
    jest.mocked(testStore.adapters.requestPhotoPermission).mockResolvedValue(false);
    await renderEditor(testStore);
    await pressButton('Camera');
  });

  test('is explained in place of the camera', async () => {
    expect(await screen.findByText(/Denkas needs the camera/)).toBeVisible();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('a title over the limit', () => {
  const title = `${'a'.repeat(60)}🚲`;

  beforeEach(async () => {
    await renderEditor(await createStoreWithDraft(0));
    await userEvent.paste(screen.getByLabelText('Title'), title);
  });

  test('is reported', async () => {
    expect(await screen.findByText('Use at most 60 characters.')).toBeVisible();
  });

  test('is not truncated', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  });
});

test('signing out deletes the drafts and their files', async () => {
  const { store, adapters } = await createStoreWithDraft(0);

  await store.dispatch(clearSession());

  expect(store.getState().itemDrafts.draftById).toEqual({});
  expect(adapters.draftPhotos.deleteAllPhotos).toHaveBeenCalled();
});
