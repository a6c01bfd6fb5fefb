import { FakeStorage } from '../test/support/FakeStorage';
import { readCachedValue, writeCachedValue } from './accountCache';

const LONG_TEXT = '🎸'.repeat(300_000);

it('stores a long value in well-formed chunks below 500 kB', async () => {
  const storage = new FakeStorage();

  await writeCachedValue(storage, 'user', 'schedule', LONG_TEXT);

  expect(await readCachedValue(storage, 'user', 'schedule')).toBe(LONG_TEXT);
  for (const chunk of storage.values.values()) {
    expect(Buffer.byteLength(chunk)).toBeLessThan(500_000);
    expect(chunk.isWellFormed()).toBe(true);
  }
});

it('removes the chunks that a shorter value does not need', async () => {
  const storage = new FakeStorage();
  await writeCachedValue(storage, 'user', 'schedule', LONG_TEXT);

  await writeCachedValue(storage, 'user', 'schedule', 'short');

  expect([...storage.values.values()]).toEqual(['1', '"short"']);
});

it("does not return another account's value", async () => {
  const storage = new FakeStorage();
  await writeCachedValue(storage, 'user', 'feed', [1]);

  expect(await readCachedValue(storage, 'other', 'feed')).toBeUndefined();
});
