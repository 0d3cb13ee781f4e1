import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { appendFilePart, deleteCachedFiles, shareFile } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

async function shareJsonFile(): Promise<File> {
  await shareFile({ name: 'data.json', mimeType: 'application/json', content: '{}' });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('appendFilePart appends a reference to the file', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();
  const file = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

  await appendFilePart(form, 'files', file);

  expect(append).toHaveBeenCalledWith('files', file);
});

test('shareFile shares a file that holds the content', async () => {
  const file = await shareJsonFile();

  expect(await file.text()).toBe('{}');
});

test('shareFile shares from the cache directory with the name and type', async () => {
  await shareJsonFile();

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/cache.*\/data\.json$/), {
    mimeType: 'application/json',
  });
});

test('deleteCachedFiles deletes a shared file', async () => {
  const file = await shareJsonFile();

  await deleteCachedFiles();

  expect(file.exists).toBe(false);
});

test('deleteCachedFiles deletes the downloaded photos', async () => {
  await deleteCachedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
