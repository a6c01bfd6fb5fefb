import type { Keychain } from '../../platform/keychain';

const KEYCHAIN_TOKEN_KEY = 'keychainToken';

export const keychain: Keychain = {
  readToken: async () => localStorage.getItem(KEYCHAIN_TOKEN_KEY),
  writeToken: async token => localStorage.setItem(KEYCHAIN_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(KEYCHAIN_TOKEN_KEY),
};
