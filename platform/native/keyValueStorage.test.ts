import { storage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();
  const checkParameterCount = keys => {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  };
  return {
    createAsyncStorage: () => ({
      getAllKeys: async () => [...values.keys()],
      getMany: async keys =>
        Object.fromEntries(
          checkParameterCount(keys).map(key => [key, values.get(key) ?? null]),
        ),
      setMany: async entries =>
        Object.entries(entries).forEach(entry => values.set(...entry)),
      removeMany: async keys =>
        checkParameterCount(keys).forEach(key => values.delete(key)),
    }),
  };
});

const ENTRIES = Object.fromEntries(
  Array.from({ length: 2000 }, (_, index) => [`key${index}`, `${index}`]),
);

beforeEach(() => storage.setMany(ENTRIES));

test('reads more keys than one statement accepts', async () => {
  expect(await storage.getMany(Object.keys(ENTRIES))).toEqual(ENTRIES);
});

test('removes more keys than one statement accepts', async () => {
  await storage.removeMany(Object.keys(ENTRIES));

  expect(await storage.getAllKeys()).toEqual([]);
});
