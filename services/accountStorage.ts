import type { KeyValueStorage } from '../platform/keyValueStorage';

/** Every storage key of an account starts with this prefix. */
export function getAccountPrefix(userId: string): string {
  return `account/${userId}/`;
}

export async function getKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}
