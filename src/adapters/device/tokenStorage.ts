import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStorage } from '../types';

const STORAGE_KEY = 'tokens';
// Excludes the tokens from backups, so that two phones never share a refresh token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
