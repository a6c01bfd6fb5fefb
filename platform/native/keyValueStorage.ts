import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../keyValueStorage';

/** SQLite before Android 12 accepts at most 999 parameters, and each key is one. */
const MAX_KEYS_PER_STATEMENT = 900;

const database = createAsyncStorage('houselights');

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_STATEMENT) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_STATEMENT));
  }
  return batches;
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const results = await Promise.all(
      splitIntoBatches(keys).map(batch => database.getMany(batch)),
    );
    return Object.assign({}, ...results);
  },

  setMany: entries => database.setMany(entries),

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
