import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { LocalFile, TextFile } from '../types';

const getShareDirectory = () => new Directory(Paths.cache, 'shared-files');

export function appendFilePart(form: FormData, fieldName: string, file: LocalFile): Promise<void> {
  // React Native's FormData streams `{uri, name, type}` from disk; the DOM types omit that form.
  form.append(fieldName, file as unknown as Blob);
  return Promise.resolve();
}

export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(getShareDirectory(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function deleteCachedFiles(): Promise<void> {
  const shareDirectory = getShareDirectory();
  if (shareDirectory.exists) {
    shareDirectory.delete();
  }
  await Image.clearDiskCache();
}
