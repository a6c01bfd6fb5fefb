import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { addEdition } from '../../festivals.ts';
import { createFriends } from '../../friends.ts';
import { uploadFile } from '../../imports.ts';
import { createShow } from '../../shows.ts';
import type { TestServer, TestUser } from '../../testServer.ts';
import type { Field, InputLocation, Operation } from './openApi.ts';
import { buildValue, type FindExample } from './values.ts';

export const JSON_TYPE = 'application/json';
export const MULTIPART_TYPE = 'multipart/form-data';
const CSV = 'Artist,Venue,Date\nLow Tide,The Orchard,2024-07-17';

export interface Account {
  user: TestUser;
  findExample: FindExample;
}

/** A new user who owns what the operation's path names, so that a valid request reaches its handler. */
export async function createAccount(
  server: TestServer,
  operation: Operation,
): Promise<Account> {
  const { owner, follower } = await createFriends(server);
  const show = await createShow(owner);
  const createResource: Record<string, () => Promise<string>> = {
    shows: async () => show.id,
    festivals: () => addEdition(owner, 2024),
    imports: async () => (await uploadFile(owner, CSV)).body.importId,
  };
  const resourceId =
    await createResource[operation.path.split('/')[1] ?? '']?.();

  const findExample: FindExample = name =>
    ({
      // A PUT creates its resource, and a show must not duplicate another.
      id: operation.method === 'put' ? randomUUID() : resourceId,
      artistName: randomUUID(),
      showIds: randomUUID(),
      showId: show.id,
      userId: follower.id,
      timeZone: 'Europe/Oslo',
      updatedAt: new Date().toISOString(),
    })[name];
  return { user: owner, findExample };
}

interface Mutation {
  field: Field;
  value: unknown;
}

function buildInput(
  { findExample }: Account,
  { schemas }: Operation,
  location: InputLocation,
  mutation?: Mutation,
): Record<string, string> {
  const replacement =
    mutation?.field.location === location
      ? { path: mutation.field.path, value: mutation.value }
      : undefined;
  const input = buildValue(schemas[location], '', findExample, replacement);
  // The round trip drops a property that was replaced with undefined.
  return JSON.parse(JSON.stringify(input));
}

/** A valid request apart from `mutation`, still without its body. */
export function startRequest(
  account: Account,
  operation: Operation,
  mutation?: Mutation,
): supertest.Test {
  const parameters = buildInput(account, operation, 'path', mutation);
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
  return account.user.api[operation.method](path)
    .query(buildInput(account, operation, 'query', mutation))
    .set(buildInput(account, operation, 'header', mutation));
}

/** A valid request apart from `mutation`. */
export function sendRequest(
  account: Account,
  operation: Operation,
  mutation?: Mutation,
): supertest.Test {
  const request = startRequest(account, operation, mutation);
  const body = buildInput(account, operation, 'body', mutation);
  if (operation.contentType === MULTIPART_TYPE) {
    return request.field(body).attach('file', Buffer.from(CSV), 'shows.csv');
  }
  return operation.contentType
    ? request.type(operation.contentType).send(body)
    : request;
}
