import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { FileReaderPool } from './FileReaderPool.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'houselights-pool-'));
afterAll(() => rm(directory, { recursive: true }));

const pool = new FileReaderPool(64);
const OVERSIZED_TEXT = `${'ab,'.repeat(200)}\n`.repeat(17_000);

async function readText(name, text) {
  const filePath = path.join(directory, name);
  await writeFile(filePath, text);
  return pool.readFile({ path: filePath, options: {}, currentYear: 2027 });
}

test('refuses a file that exhausts the heap of its thread', async () => {
  await expect(readText('large.csv', OVERSIZED_TEXT)).rejects.toMatchObject({
    status: 413,
    code: 'file_too_complex',
  });
}, 90_000);

test('reads a file in a new thread afterwards', async () => {
  expect(await readText('small.csv', 'Artist,Date\nLow,2019')).toMatchObject({
    shows: [{ artistName: 'Low' }],
  });
});
