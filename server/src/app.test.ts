import { expect, it } from 'vitest';
import { startTestServer } from '../test/testServer.ts';

const server = await startTestServer();

it('reports health when the database answers', async () => {
  const response = await server.api.get('/health');

  expect(response.status).toBe(200);
});

it('answers an unknown route in the error format', async () => {
  const response = await server.api.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body).toEqual({
    error: { code: 'not_found', message: 'Route not found' },
  });
});
