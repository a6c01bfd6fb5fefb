import type { KeyValueStorage } from '../platform/keyValueStorage';
import { getAccountPrefix, getKeysWithPrefix } from './accountStorage';
import { parseStoredJson } from './storedJson';

// Android cannot read back a value above 1 MB, so a long one is split. The u
// flag keeps a surrogate pair in one chunk; 120,000 code points are at most 480 kB.
const CHUNK_PATTERN = /[^]{1,120000}/gu;

function getCountKey(userId: string, cacheKey: string): string {
  return `${getAccountPrefix(userId)}cache/${cacheKey}`;
}

async function readChunkKeys(
  storage: KeyValueStorage,
  countKey: string,
): Promise<string[]> {
  const texts = await storage.getMany([countKey]);
  const length = Number(texts[countKey]) || 0;
  return Array.from({ length }, (_, index) => `${countKey}#${index}`);
}

/** Resolves undefined when no readable value is stored. */
export async function readCachedValue<Value>(
  storage: KeyValueStorage,
  userId: string,
  cacheKey: string,
): Promise<Value | undefined> {
  const keys = await readChunkKeys(storage, getCountKey(userId, cacheKey));
  const chunks = await storage.getMany(keys);
  return parseStoredJson<Value>(keys.map(key => chunks[key]).join(''));
}

/** Stores a JSON value until the account signs out. undefined removes it. */
export async function writeCachedValue(
  storage: KeyValueStorage,
  userId: string,
  cacheKey: string,
  value: unknown,
): Promise<void> {
  const countKey = getCountKey(userId, cacheKey);
  const previousKeys = await readChunkKeys(storage, countKey);
  const text = value === undefined ? '' : JSON.stringify(value);
  const chunks = text.match(CHUNK_PATTERN) ?? [];
  await storage.setMany({
    [countKey]: String(chunks.length),
    ...Object.fromEntries(
      chunks.map((chunk, index) => [`${countKey}#${index}`, chunk]),
    ),
  });
  await storage.removeMany(previousKeys.slice(chunks.length));
}

export async function removeCachedValues(
  storage: KeyValueStorage,
  userId: string,
  cacheKeyPrefix: string,
): Promise<void> {
  await storage.removeMany(
    await getKeysWithPrefix(storage, getCountKey(userId, cacheKeyPrefix)),
  );
}
