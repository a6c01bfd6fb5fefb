import uuid from 'react-native-uuid';
import type { KeyValueStorage } from '../platform/keyValueStorage';

const PUSH_TOKEN_KEY = 'device/pushToken';

/** Resolves the installation's token, which the first call creates. It identifies and authorizes nothing else. */
export async function loadPushToken(storage: KeyValueStorage): Promise<string> {
  const texts = await storage.getMany([PUSH_TOKEN_KEY]);
  const storedToken = texts[PUSH_TOKEN_KEY];
  if (storedToken) {
    return storedToken;
  }
  const token = uuid.v4();
  await storage.setMany({ [PUSH_TOKEN_KEY]: token });
  return token;
}
