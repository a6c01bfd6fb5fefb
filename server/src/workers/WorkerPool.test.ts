import { writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createZip } from '../../test/imports.ts';
import { WorkerPool } from './WorkerPool.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'houselights-pool-'));
afterAll(() => rm(directory, { recursive: true }));

const pool = new WorkerPool(64);
/** 60 MB of JSON that parse into 20 million objects. */
const OVERSIZED_ZIP = await createZip({
  'houselights.json': `[${'{},'.repeat(20_000_000)}{}]`,
});

function readContent(name, content) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, content);
  return pool.runTask('readImportFile', filePath, {}, 2027);
}

test('refuses a file that exhausts the heap of its worker', async () => {
  await expect(readContent('large.zip', OVERSIZED_ZIP)).rejects.toMatchObject({
    status: 413,
    code: 'file_too_complex',
  });
});

test('reads the files that were queued behind exhausted workers', async () => {
  const results = await Promise.allSettled([
    readContent('first.zip', OVERSIZED_ZIP),
    readContent('second.zip', OVERSIZED_ZIP),
    readContent('third.csv', 'Artist,Date\nLow,2019'),
  ]);
  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'rejected',
    'fulfilled',
  ]);
});
