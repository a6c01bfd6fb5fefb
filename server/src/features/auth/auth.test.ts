import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { startMailSink } from '../../../test/mailSink.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { emailCodes } from '../../db/schema/users.ts';
import { sendCodeMailJob } from './codes.ts';
import { sessionSchema } from './schemas.ts';

const sink = await startMailSink();
const server = await startTestServer({ SMTP_URL: sink.url });
const { db } = server.context;

const createEmail = () => `fan+${randomUUID()}@example.com`;
const signUp = (email: string) =>
  server.api.post('/auth/signup').send({ email });
const confirmCode = (email: string, code: string) =>
  server.api.post('/auth/confirm').send({ email, code });
const getWrongCode = (code: string) =>
  code === '000000' ? '000001' : '000000';

async function requestCode(email = createEmail()) {
  await signUp(email).expect(202);
  await server.runQueuedJobs(sendCodeMailJob);
  const { text = '', html } =
    sink.mails.findLast(
      ({ to }) =>
        [to].flat()[0]?.value[0]?.address === email.trim().toLowerCase(),
    ) ?? {};
  return {
    email,
    html,
    code: text.match(/^\d{6}$/m)?.[0] ?? '',
    link: new URL(text.match(/^https:.*/m)?.[0] ?? ''),
  };
}

function updateCode(
  email: string,
  values: Partial<typeof emailCodes.$inferInsert>,
) {
  return db.update(emailCodes).set(values).where(eq(emailCodes.email, email));
}

it('signs a new user in with the mailed code', async () => {
  const { email, code } = await requestCode();

  const { token, user } = sessionSchema.parse(
    (await confirmCode(email, code)).body,
  );

  expect(
    (await server.api.get('/account').auth(token, { type: 'bearer' })).body,
  ).toEqual(user);
  expect(user).toMatchObject({
    email,
    hasChosenHandle: false,
    handle: expect.stringMatching(/^[a-z0-9_]{3,20}$/),
  });
});

it('finds the account whatever the case and spaces of the address', async () => {
  const user = await server.createUser();
  const { email, code } = await requestCode(` ${user.email.toUpperCase()} `);

  expect((await confirmCode(email, code)).body.user.id).toBe(user.id);
});

it('answers a registered address like an unknown one', async () => {
  const registered = await server.api
    .post('/auth/login')
    .send({ email: (await server.createUser()).email });
  const unknown = await server.api
    .post('/auth/login')
    .send({ email: createEmail() });

  expect([registered.status, registered.body]).toEqual([
    unknown.status,
    unknown.body,
  ]);
});

it.each([
  'fan',
  'fan@localhost',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('refuses the address %j', async email => {
  expect((await signUp(email).expect(400)).body.error.details.field).toBe(
    'email',
  );
});

it('refuses a suspended account', async () => {
  const { email, code } = await requestCode(
    (await server.createUser({ status: 'suspended' })).email,
  );

  expect((await confirmCode(email, code)).body.error.code).toBe(
    'account_suspended',
  );
});

it('revokes the token on logout', async () => {
  const user = await server.createUser();

  await user.api.post('/auth/logout').expect(204);

  await user.api.get('/account').expect(401);
});

describe('a code', () => {
  it('works once, even for simultaneous requests', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all(
      [1, 2, 3].map(() => confirmCode(email, code)),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([
      200, 400, 400,
    ]);
  });

  it('reports the attempts left', async () => {
    const { email, code } = await requestCode();

    const response = await confirmCode(email, getWrongCode(code));

    expect(response.body.error).toMatchObject({
      code: 'invalid_code',
      details: { attemptsLeft: 4 },
    });
  });

  it('stops working after five wrong attempts', async () => {
    const { email, code } = await requestCode();
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => confirmCode(email, getWrongCode(code))),
    );

    expect((await confirmCode(email, code)).body.error.code).toBe(
      'too_many_attempts',
    );
  });

  it('expires', async () => {
    const { email, code } = await requestCode();
    await updateCode(email, { expiresAt: new Date(Date.now() - 1) });

    expect((await confirmCode(email, code)).body.error.code).toBe(
      'code_expired',
    );
  });

  it('is not resent within the cooldown', async () => {
    const { email } = await requestCode();

    const response = await signUp(email).expect(429);

    expect(response.body.error.code).toBe('resend_too_soon');
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('is replaced by a resend', async () => {
    const { email, code } = await requestCode();
    await updateCode(email, { requestedAt: new Date(Date.now() - 31_000) });

    await signUp(email).expect(202);

    await confirmCode(email, code).expect(400);
  });

  it('is stored in plain text nowhere', async () => {
    const { code } = await requestCode();

    const { rows } = await db.execute(
      sql`select to_jsonb(email_codes) from email_codes union all select data from pgboss.job`,
    );

    expect(JSON.stringify(rows)).not.toContain(`"${code}"`);
  });
});

describe('the mailed link', () => {
  it('opens a page that links to the app and consumes nothing', async () => {
    const { email, code, link } = await requestCode();

    const page = await server.api.get(link.pathname + link.search).expect(200);

    expect(page.text).toMatch(
      new RegExp(`href="houselights://confirm\\?email.*fan%2B.*${code}"`),
    );
    await confirmCode(email, code).expect(200);
  });

  it('escapes the address in the mail and the page', async () => {
    const { html, link } = await requestCode(`o'brien&lt@example.com`);

    expect(html).not.toContain(`o'brien&lt`);
    expect((await server.api.get(link.pathname + link.search)).text).toContain(
      'o&#x27;brien&amp;lt@example.com',
    );
  });

  it('explains a truncated link', async () => {
    expect(
      (await server.api.get('/confirm?email=fan').expect(400)).text,
    ).toContain('This link is incomplete');
  });
});

it('fails the mail job during an SMTP outage, without naming the recipient', async () => {
  await signUp(createEmail());
  sink.isAvailable = false;

  const error = await server.runQueuedJobs(sendCodeMailJob).catch(String);

  sink.isAvailable = true;
  expect(error).toBe(
    'Error: SMTP delivery failed: RCPT TO was answered with 550',
  );
});

it('logs no email, code or token', async () => {
  const { email, code, link } = await requestCode();
  await server.api.get(link.pathname + link.search);
  const { token } = (await confirmCode(email, code)).body;
  await server.api.get('/account').auth(token, { type: 'bearer' });

  const log = server.logLines.join('');

  expect(log).toContain('"route":"/confirm"');
  expect(log).not.toMatch(new RegExp(`example\\.com|[="]${code}|${token}`));
});
