import { Directory, File, Paths } from 'expo-file-system';

import { draftPhotos } from './draftPhotos';

async function saveTemporaryFile(fileName: string): Promise<File> {
  const temporaryFile = new File(Paths.cache, 'resized.jpeg');
  temporaryFile.create({ overwrite: true });
  await draftPhotos.savePhoto(temporaryFile.uri, fileName);
  return new File(draftPhotos.getPhotoUri(fileName));
}

test('savePhoto moves the file into the document directory', async () => {
  const file = await saveTemporaryFile('a.jpeg');

  expect(file.exists).toBe(true);
  expect(file.uri).toContain(new Directory(Paths.document).uri);
});

test('deletePhoto deletes only the named file', async () => {
  const files = [await saveTemporaryFile('b.jpeg'), await saveTemporaryFile('c.jpeg')];

  draftPhotos.deletePhoto('b.jpeg');

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

test('deleteAllPhotos can be repeated', async () => {
  const file = await saveTemporaryFile('d.jpeg');

  draftPhotos.deleteAllPhotos();
  draftPhotos.deleteAllPhotos();

  expect(file.exists).toBe(false);
});
