import type { Keychain } from '../../platform/keychain';
import { KEYCHAIN_TOKEN_KEY } from '../preview/constants';

export const keychain: Keychain = {
  readToken: async () => localStorage.getItem(KEYCHAIN_TOKEN_KEY),
  writeToken: async token => localStorage.setItem(KEYCHAIN_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(KEYCHAIN_TOKEN_KEY),
};
