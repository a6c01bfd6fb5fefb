import { rename, rm, writeFile } from 'node:fs/promises';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { confirmImport, listShows, uploadFile } from '../imports.ts';
import { startMailSink } from '../mailSink.ts';
import { createImage, createShow, putShow, uploadPhoto } from '../shows.ts';
import { startTestServer } from '../testServer.ts';
import { requestCode, WAIT_OPTIONS, waitForCode } from './support/mail.ts';
import { startPausedWrite } from './support/pausedWrite.ts';
import { startServerProcess } from './support/serverProcess.ts';
import { startTcpProxy } from './support/tcpProxy.ts';

vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();
const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
const sink = await startMailSink();
const smtpProxy = await startTcpProxy(sink.url);
const databaseProxy = await startTcpProxy(DATABASE_URL);
const environment = {
  SMTP_URL: smtpProxy.url,
  DATABASE_URL: databaseProxy.url,
};
const instances = await Promise.all([
  startServerProcess(server, environment),
  startServerProcess(server, environment),
]);
const [first, second] = instances;
afterAll(() => Promise.all(instances.map(instance => instance.kill())));

afterEach(() => {
  expect(instances.map(instance => instance.isRunning())).toEqual([true, true]);
});

const getLog = () => instances.flatMap(({ logLines }) => logLines).join('\n');

async function waitForJobFailure(jobName: string, logOffsets: number[]) {
  await vi.waitUntil(
    () =>
      instances.some(({ logLines }, index) =>
        logLines
          .slice(logOffsets[index])
          .some(line => line.includes(`"job":"${jobName}"`)),
      ),
    WAIT_OPTIONS,
  );
}

const getLogOffsets = () => instances.map(({ logLines }) => logLines.length);

describe('while SMTP is down', () => {
  async function signInAfterOutage(email: string) {
    const logOffsets = getLogOffsets();
    smtpProxy.setMode('refusing');
    await requestCode(first, email);
    await waitForJobFailure('send-code-mail', logOffsets);
    smtpProxy.setMode('forwarding');
    const code = await waitForCode(sink, email);
    const response = await second.api
      .post('/auth/confirm')
      .send({ email, code });
    return { code, response };
  }

  it('queues the mail and delivers a valid code afterwards', async () => {
    const { response } = await signInAfterOutage('delayed@example.com');

    expect(response.status).toBe(200);
  });

  it('logs no address, code or token', async () => {
    const { code, response } = await signInAfterOutage('unlogged@example.com');

    expect(getLog()).not.toMatch(
      new RegExp(`unlogged|(?<!"pid":)\\b${code}\\b|${response.body.token}`),
    );
  });
});

describe('while the media directory is unwritable', () => {
  /** A file in place of the directory also stops root, whom permissions do not. */
  async function runWithoutMediaDirectory<Result>(work: () => Promise<Result>) {
    const backupPath = `${MEDIA_DIRECTORY}.backup`;
    await rename(MEDIA_DIRECTORY, backupPath);
    await writeFile(MEDIA_DIRECTORY, '');
    try {
      return await work();
    } finally {
      await rm(MEDIA_DIRECTORY);
      await rename(backupPath, MEDIA_DIRECTORY);
    }
  }

  it('answers a photo with a status that the app retries', async () => {
    const user = first.connectUser(await server.createUser());
    const image = await createImage().toBuffer();

    await runWithoutMediaDirectory(() =>
      user.api.post('/media').attach('file', image, 'photo.jpg').expect(500),
    );

    const photoKey = await uploadPhoto(user);
    await second.connectUser(user).api.get(`/media/${photoKey}`).expect(200);
  });

  it('does not blame an uploaded file', async () => {
    const user = first.connectUser(await server.createUser());

    await runWithoutMediaDirectory(() =>
      uploadFile(user, 'Artist,Date\nLow Tide,2024-02-11').expect(500),
    );
  });

  it('still saves a show', async () => {
    const user = first.connectUser(await server.createUser());

    await runWithoutMediaDirectory(() => putShow(user).expect(201));
  });
});

it("restores an export's photos once the user's directory is writable again", async () => {
  const author = first.connectUser(await server.createUser());
  await createShow(author, { photoKey: await uploadPhoto(author) });
  const archive = await author.api.get('/account/export').responseType('blob');
  const user = second.connectUser(await server.createUser());
  const preview = await uploadFile(user, archive.body, 'export.zip');
  const logOffsets = getLogOffsets();
  const userDirectory = `${MEDIA_DIRECTORY}/${user.id}`;

  await writeFile(userDirectory, '');
  await confirmImport(user, preview.body.importId).expect(200);
  await waitForJobFailure('restore-export-photos', logOffsets);
  await rm(userDirectory);

  await expect.poll(() => listShows(user), WAIT_OPTIONS).toHaveLength(1);
  const [show] = await listShows(user);
  await user.api.get(`/media/${show?.photoKey}`).expect(200);
});

describe('while PostgreSQL is unreachable', () => {
  async function restoreDatabase() {
    databaseProxy.setMode('forwarding');
    for (const { api } of instances) {
      await vi.waitFor(() => api.get('/health').expect(200), WAIT_OPTIONS);
    }
  }

  it.each([
    ['before its commit', 'immediate'],
    ['during its commit', 'deferred'],
  ] as const)(
    'applies a retried write once when the connection breaks %s',
    async (_description, timing) => {
      const write = await startPausedWrite(server, first, timing);

      databaseProxy.setMode('refusing');
      expect(await write.status).toBe(500);
      await write.resume();
      await restoreDatabase();

      expect(await write.retry(second)).toBe(204);
      expect(await write.countRows()).toBe(1);
    },
  );

  it('fails the health check', async () => {
    databaseProxy.setMode('refusing');
    const { status } = await first.api.get('/health');
    await restoreDatabase();

    expect(status).toBe(503);
  });

  it('does not answer a valid token with 401, which signs the user out', async () => {
    const user = first.connectUser(await server.createUser());

    databaseProxy.setMode('refusing');
    const { status } = await user.api.get('/shows');
    await restoreDatabase();

    expect(status).toBe(500);
  });

  it('runs the jobs that were queued in the meantime', async () => {
    const email = 'queued@example.com';

    databaseProxy.setMode('refusing');
    await server.api.post('/auth/login').send({ email }).expect(202);
    await restoreDatabase();

    const code = await waitForCode(sink, email);
    await first.api.post('/auth/confirm').send({ email, code }).expect(200);
  });
});
