import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { findFreePort } from '../../dev/stack/ports';
import { expect, test } from '../support/test';

async function runDevCommand(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['dev/start.js'], {
    cwd: ROOT_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      API_PORT: String(await findFreePort()),
      INBOX_PORT: String(await findFreePort()),
      METRO_PORT: String(await findFreePort()),
      PREVIEW_PORT: String(await findFreePort()),
      ...environment,
    },
  });
  const [stderr, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, stderr };
}

test('npm run dev names a taken port and its variable', async ({ stack }) => {
  const { port } = new URL(stack.previewUrl);

  expect(await runDevCommand({ PREVIEW_PORT: port })).toEqual({
    exitCode: 1,
    stderr: `Port ${port} is taken: stop the program that uses it, or set PREVIEW_PORT to another port.\n`,
  });
});

test('npm run dev names an unreachable database without its password', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;

  expect(
    await runDevCommand({
      DATABASE_URL: `postgres://postgres:secret@${address}/houselights`,
    }),
  ).toEqual({
    exitCode: 1,
    stderr: `Cannot connect to PostgreSQL at ${address} (connect ECONNREFUSED ${address}): start it, or set DATABASE_URL to a running server.\n`,
  });
});
