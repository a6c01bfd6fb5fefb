import { expect, it, onTestFinished, vi } from 'vitest';
import { startMailSink } from '../mailSink.ts';
import { createShow, uploadPhoto } from '../shows.ts';
import { startTestServer } from '../testServer.ts';
import { requestCode, WAIT_OPTIONS, waitForCode } from './support/mail.ts';
import { startPausedWrite } from './support/pausedWrite.ts';
import { startServerProcess } from './support/serverProcess.ts';
import { startTcpProxy } from './support/tcpProxy.ts';

vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();
const sink = await startMailSink();
const smtpProxy = await startTcpProxy(sink.url);

async function startInstance(smtpUrl = sink.url) {
  const instance = await startServerProcess(server, { SMTP_URL: smtpUrl });
  onTestFinished(async () => {
    await instance.kill();
  });
  return instance;
}

const startInstances = () => Promise.all([startInstance(), startInstance()]);

it.each([
  ['before its commit', 'immediate'],
  ['during its commit', 'deferred'],
] as const)(
  'applies a retried write once when its process is killed %s',
  async (_description, timing) => {
    const [first, second] = await startInstances();
    const write = await startPausedWrite(server, first, timing);

    await first.kill();
    await write.resume();

    expect(await write.status).toBeUndefined();
    expect(await write.retry(second)).toBe(204);
    expect(await write.countRows()).toBe(1);
  },
);

it('serves the show and photo that a killed process acknowledged', async () => {
  const [first, second] = await startInstances();
  const user = first.connectUser(await server.createUser());
  const photoKey = await uploadPhoto(user);
  const show = await createShow(user, { photoKey });

  await first.kill();

  const { api } = second.connectUser(user);
  await api.get(`/shows/${show.id}`).expect(200, show);
  await api.get(`/media/${photoKey}`).expect(200);
});

it('finishes a request in flight before exiting on SIGTERM', async () => {
  const instance = await startInstance();
  const write = await startPausedWrite(server, instance, 'immediate');

  const exitCode = instance.kill('SIGTERM');
  await expect
    .poll(() => instance.logLines.join(), WAIT_OPTIONS)
    .toContain('shutting down');
  await write.resume();

  expect([await write.status, await exitCode]).toEqual([204, 0]);
});

it('sends the mail that a killed process was sending', async () => {
  const email = 'interrupted@example.com';
  smtpProxy.setMode('stalling');
  const first = await startInstance(smtpProxy.url);
  await requestCode(first, email);
  await vi.waitUntil(smtpProxy.countConnections, WAIT_OPTIONS);

  await first.kill();
  await expireActiveJobs();
  const second = await startInstance();

  const code = await waitForCode(sink, email);
  await second.api.post('/auth/confirm').send({ email, code }).expect(200);
});

/** Skips the minutes after which pg-boss takes a job away from a dead worker. */
async function expireActiveJobs() {
  await server.context.pool.query(`
    update pgboss.job set started_on = started_on - interval '1 hour' where state = 'active';
    update pgboss.queue set monitor_on = null, monitor_claim_on = null`);
  await server.context.boss.supervise();
}
