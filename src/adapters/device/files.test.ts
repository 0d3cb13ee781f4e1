import { shareAsync } from 'expo-sharing';

import { appendFilePart, shareFile } from './files';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

test('appendFilePart appends a reference to the file', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();
  const file = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

  await appendFilePart(form, 'files', file);

  expect(append).toHaveBeenCalledWith('files', file);
});

test('shareFile shares a cache file that holds the content', async () => {
  await shareFile({ name: 'data.json', mimeType: 'application/json', content: '{}' });

  expect(mockWrite).toHaveBeenCalledWith('{}');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/data.json', {
    mimeType: 'application/json',
  });
});
