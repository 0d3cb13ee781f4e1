import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoSource } from '../types';

export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'camera'
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  return granted;
}
