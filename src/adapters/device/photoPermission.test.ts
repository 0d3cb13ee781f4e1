import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { requestPhotoPermission } from './photoPermission';

jest.mock('expo-image-picker');

test('each source reports its own permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true } as never);

  expect(await requestPhotoPermission('camera')).toBe(false);
  expect(await requestPhotoPermission('gallery')).toBe(true);
});
