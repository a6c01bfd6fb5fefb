import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();
const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
const user = await server.createUser();

async function runImport(rows, ...options) {
  const filePath = path.join(MEDIA_DIRECTORY, 'schedule.csv');
  await writeFile(filePath, ['Artist,Date,Time', ...rows].join('\n'));
  const commandPath = path.join(import.meta.dirname, 'importFestival.ts');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      commandPath,
      filePath,
      '--city',
      'Bristol',
      '--time-zone',
      'Europe/London',
      ...options,
    ],
    { env: { DATABASE_URL } },
  );
  return stdout;
}

async function findEditions(query) {
  return (await user.api.get('/festivals').query({ query })).body.editions;
}

it('imports a file for everyone and reports the skipped row', async () => {
  const output = await runImport(
    ['A,2026-05-22,20:00', 'B,2026-05-22,dusk'],
    '--name',
    'Fieldwork',
  );
  expect(output).toContain(
    'Skipped line 3 (invalid_time): B, 2026-05-22, dusk',
  );
  expect(await findEditions('Fieldwork')).toMatchObject([
    { setCount: 1, year: 2026 },
  ]);
});

it('writes nothing in a dry run', async () => {
  const output = await runImport(
    ['A,2026-05-22,20:00'],
    '--name',
    'Rehearsal',
    '--dry-run',
  );
  expect(output).toContain('1 sets added');
  expect(await findEditions('Rehearsal')).toEqual([]);
});

it('names the option that settles an ambiguous file', async () => {
  await expect(
    runImport(['A,03/07/2026,20:00'], '--name', 'Unclear'),
  ).rejects.toThrow('--date-order day-first');
});
