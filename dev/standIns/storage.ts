import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../platform/keyValueStorage';

const store = createStore('storage', 'entries');

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async getMany(requestedKeys) {
    const values = await getMany<string>(requestedKeys, store);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries), store),
  removeMany: removedKeys => delMany(removedKeys, store),
};
