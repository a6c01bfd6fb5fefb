import { beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { sendCodeMailJob } from '../auth/codes.ts';

const server = await startTestServer({
  PRIVACY_URL: 'https://houselights.test/privacy',
});
const sendMail = vi
  .spyOn(server.context.mailer, 'sendMail')
  .mockResolvedValue();

beforeEach(() => {
  sendMail.mockClear();
});

function submitForm(fields: { email: string; code?: string }) {
  return server.api.post('/delete-account').type('form').send(fields);
}

async function readMailedCode() {
  await server.runQueuedJobs(sendCodeMailJob);
  return sendMail.mock.lastCall?.[0].subject.slice(0, 6);
}

it('deletes the account when the mailed code is entered', async () => {
  const user = await server.createUser();
  await submitForm({ email: ` ${user.email.toUpperCase()} ` }).expect(200);
  await submitForm({ email: user.email, code: await readMailedCode() }).expect(
    200,
    /Your account is deleted/,
  );
  await user.api.get('/account').expect(401);
});

it('keeps the account when the code is wrong', async () => {
  const user = await server.createUser();
  await submitForm({ email: user.email });
  const code = (await readMailedCode()) === '000000' ? '000001' : '000000';
  await submitForm({ email: user.email, code }).expect(
    400,
    /That code isn’t right/,
  );
  await user.api.get('/account').expect(200);
});

it('refuses a sign-in code', async () => {
  const user = await server.createUser();
  await server.api.post('/auth/login').send({ email: user.email });
  await submitForm({ email: user.email, code: await readMailedCode() }).expect(
    400,
  );
  await user.api.get('/account').expect(200);
});

it('answers an unregistered address like a registered one', async () => {
  const user = await server.createUser();
  const registered = await submitForm({ email: user.email });
  const unregistered = await submitForm({ email: 'nobody@example.com' });
  await server.runQueuedJobs(sendCodeMailJob);
  expect(unregistered.text).toBe(
    registered.text.replaceAll(user.email, 'nobody@example.com'),
  );
  expect(sendMail).toHaveBeenCalledOnce();
});

it('returns the form with an invalid address escaped', async () => {
  const { text } = await submitForm({ email: '"><b>' }).expect(
    400,
    /doesn’t look like an email/,
  );
  expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it("returns the operator's configured links, and null for the others", async () => {
  await server.api.get('/links').expect(200, {
    privacyUrl: 'https://houselights.test/privacy',
    termsUrl: null,
    contactUrl: null,
  });
});
