import { TOKENS } from '@test/testStore';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => values.set(key, value),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

test('readTokens returns the written tokens', async () => {
  await tokenStorage.writeTokens(TOKENS);

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('readTokens returns null after deleteTokens', async () => {
  await tokenStorage.writeTokens(TOKENS);
  await tokenStorage.deleteTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});
