import { resizePhoto } from './resizePhoto';

const mockResize = jest.fn();
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'copy' }), release: jest.fn() }),
    }),
  },
}));

beforeEach(() => mockResize.mockClear());

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('a %i × %i photo is reduced to at most 1600 pixels', async (width, height, expectedCalls) => {
  await resizePhoto({ uri: 'photo', width, height });

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])('%s is saved as %s', async (mimeType, expectedFormat) => {
  const { format } = await resizePhoto({ uri: 'photo', width: 800, height: 600, mimeType });

  expect(format).toBe(expectedFormat);
});
