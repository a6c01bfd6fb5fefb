import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';

// Scales the limits to 4 code requests for an IP address and 2 attempts for an email address.
const server = await startTestServer({
  RATE_LIMIT_MULTIPLIER: '0.1',
  TRUSTED_PROXY_COUNT: '1',
});

function signUp(email: string, forwardedFor: string) {
  return server.api
    .post('/auth/signup')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email });
}

it('limits code requests by the address that the trusted proxy reports', async () => {
  for (const index of [1, 2, 3, 4]) {
    await signUp(
      `fan${index}@example.com`,
      `198.51.100.${index}, 192.0.2.1`,
    ).expect(202);
  }

  expect((await signUp('fan5@example.com', '192.0.2.1')).body.error.code).toBe(
    'rate_limited',
  );
  await signUp('fan5@example.com', '192.0.2.2').expect(202);
});

it('counts the addresses of one IPv6 /64 network together', async () => {
  for (const index of [1, 2, 3, 4]) {
    await signUp(`six${index}@example.com`, `2001:db8::${index}`).expect(202);
  }

  await signUp('six5@example.com', '2001:db8::5').expect(429);
  await signUp('six5@example.com', '2001:db8:0:1::5').expect(202);
});

it('limits attempts by email address across IP addresses', async () => {
  const statuses = [];
  for (const index of [1, 2, 3]) {
    const request = server.api
      .post('/auth/confirm')
      .set('X-Forwarded-For', `203.0.113.${index}`);
    statuses.push(
      (await request.send({ email: 'fan@example.com', code: '123456' })).status,
    );
  }

  expect(statuses).toEqual([400, 400, 429]);
});
