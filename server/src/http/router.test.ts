import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import openApi from '../../openapi.json' with { type: 'json' };
import { createFriends } from '../../test/friends.ts';
import { buildShow, createShow } from '../../test/shows.ts';
import { startTestServer } from '../../test/testServer.ts';
import { routes } from '../registry.ts';
import type { Route } from './route.ts';

/** Every route that answers without a bearer token. Add one only on purpose. */
const PUBLIC_ROUTES = [
  'get /health',
  'post /auth/signup',
  'post /auth/login',
  'post /auth/confirm',
  'get /confirm',
  'get /links',
  'get /delete-account',
  'post /delete-account',
  'get /invites/{token}',
  'get /invite/{token}',
  'get /.well-known/apple-app-site-association',
  'get /.well-known/assetlinks.json',
];

const server = await startTestServer();
const user = await server.createUser();

const fillPath = (path: string, value: string) =>
  path.replace(/\{\w+\}/g, value);

it('answers 401 from every route in openapi.json that is not listed as public', async () => {
  const openRoutes = [];
  for (const [path, operations] of Object.entries(openApi.paths)) {
    for (const method of Object.keys(operations) as Route['method'][]) {
      if (
        (await server.api[method](fillPath(path, randomUUID()))).status !== 401
      ) {
        openRoutes.push(`${method} ${path}`);
      }
    }
  }

  expect(openRoutes.toSorted()).toEqual(PUBLIC_ROUTES.toSorted());
});

it('returns 400 for malformed JSON', async () => {
  const response = await user.api
    .patch('/account')
    .type('json')
    .send('{"handle":');

  expect([response.status, response.body.error.code]).toEqual([
    400,
    'invalid_request',
  ]);
});

it('names the limit for a body over 1 MB', async () => {
  const response = await user.api
    .patch('/account')
    .send({ handle: 'a'.repeat(2 ** 20) });

  expect([response.status, response.body.error.message]).toEqual([
    413,
    'body must be at most 1 MB',
  ]);
});

it('returns 400 for a malformed escape in the path', async () => {
  await user.api.get('/shows/%E0%A4%A').expect(400);
});

describe('arbitrary input', async () => {
  const { owner, follower } = await createFriends(server);
  const show = await createShow(owner);
  const ids = [owner.id, follower.id, show.id, randomUUID()];
  const text = fc.constantFrom(
    ...ids,
    '',
    'a\0b',
    "'; --",
    'x'.repeat(3000),
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '-1',
    '1e99',
  );
  const scalar = fc.oneof(
    text,
    fc.constantFrom<unknown>(
      null,
      true,
      -1,
      0,
      1.5,
      2 ** 31,
      2 ** 53,
      '\ud800',
      {},
    ),
  );
  const value = fc.oneof(scalar, fc.array(scalar, { maxLength: 4 }));

  /** Any few of the schema's properties, with values of any type. */
  function createObjectArbitrary(
    schema: z.ZodType | undefined,
    valueArbitrary: fc.Arbitrary<unknown>,
  ) {
    const keys = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
    return fc.dictionary(fc.constantFrom('unknown', ...keys), valueArbitrary, {
      maxKeys: 3,
    });
  }

  const sessionPreservingRoutes = routes.filter(
    ({ operationId }) => !['logOut', 'deleteAccount'].includes(operationId),
  );

  it.each(sessionPreservingRoutes)(
    'never causes a 500 from $method $path',
    async route => {
      // Valid values for the required properties let the arbitrary ones reach the database.
      const validBody = {
        ...buildShow(),
        email: 'fan@example.com',
        showId: show.id,
        userId: follower.id,
        reason: 'spam',
      };
      await fc.assert(
        fc.asyncProperty(
          text,
          createObjectArbitrary(route.query, text),
          createObjectArbitrary(route.body, value),
          async (parameter, query, body) => {
            const request = owner.api[route.method](
              fillPath(route.path, encodeURIComponent(parameter)),
            ).query(query);

            const response = await (route.body
              ? request.send({ ...validBody, ...body })
              : request);

            expect(response.status).not.toBe(500);
          },
        ),
        { seed: 1, numRuns: 20 },
      );
    },
  );
});
