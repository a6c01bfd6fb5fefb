import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { startTestServer } from '../../test/testServer.ts';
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

it('returns 400 for a malformed escape in the path', async () => {
  await user.api.get('/shows/%E0%A4%A').expect(400);
});
