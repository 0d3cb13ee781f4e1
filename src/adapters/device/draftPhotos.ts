import { Directory, File, Paths } from 'expo-file-system';

import type { DraftPhotoStorage } from '../types';

const getDirectory = () => new Directory(Paths.document, 'draft-photos');
const getFile = (fileName: string) => new File(getDirectory(), fileName);

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const draftPhotos: DraftPhotoStorage = {
  async savePhoto(uri, fileName) {
    getDirectory().create({ idempotent: true });
    await new File(uri).move(getFile(fileName));
  },
  getPhotoUri: (fileName) => getFile(fileName).uri,
  deletePhoto: (fileName) => deleteEntry(getFile(fileName)),
  deleteAllPhotos: () => deleteEntry(getDirectory()),
};
