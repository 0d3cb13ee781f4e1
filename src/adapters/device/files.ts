import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { LocalFile, TextFile } from '../types';

export function appendFilePart(form: FormData, fieldName: string, file: LocalFile): Promise<void> {
  // React Native's FormData streams `{uri, name, type}` from disk; the DOM types omit that form.
  form.append(fieldName, file as unknown as Blob);
  return Promise.resolve();
}

export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
