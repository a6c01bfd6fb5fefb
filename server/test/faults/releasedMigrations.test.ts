import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

const readServerFile = (relativePath: string) =>
  readFileSync(path.join(import.meta.dirname, '../..', relativePath), 'utf8');

// At a release, run `sha256sum migrations/*.sql > test/fixtures/releasedMigrations.sha256`.
const releasedMigrations = readServerFile(
  'test/fixtures/releasedMigrations.sha256',
)
  .trim()
  .split('\n')
  .map(line => line.split(/\s+/));

it.each(releasedMigrations)('keeps the checksum %s of %s', (checksum, file) => {
  expect(
    hash('sha256', readServerFile(file)),
    'Deployed databases never run an edited migration: add a new one',
  ).toBe(checksum);
});
