import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { requestPhotoPermission } from './photoPermission';

jest.mock('expo-image-picker');

test.each([
  ['camera', false],
  ['gallery', true],
] as const)('with only the gallery permitted, the source %s gives %s', async (source, expected) => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true } as never);

  expect(await requestPhotoPermission(source)).toBe(expected);
});
