import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type supertest from 'supertest';
import type {
  NewShow,
  Show,
  ShowChanges,
} from '../src/features/shows/schemas.ts';
import type { TestUser } from './testServer.ts';

/** A valid body for PUT /shows/{id}. The artist is unique unless overridden. */
export function buildShow(overrides: Partial<NewShow> = {}): NewShow {
  return {
    artistName: `Artist ${randomUUID()}`,
    venueName: 'Ryman Auditorium',
    city: 'Nashville',
    date: '2024-02-11',
    kind: 'first',
    designSeed: 4_000_000_000,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function putShow(
  user: TestUser,
  overrides?: Partial<NewShow>,
  id: string = randomUUID(),
): supertest.Test {
  return user.api.put(`/shows/${id}`).send(buildShow(overrides));
}

export async function createShow(
  user: TestUser,
  overrides?: Partial<NewShow>,
): Promise<Show> {
  const response = await putShow(user, overrides).expect(201);
  return response.body;
}

export function patchShow(
  user: TestUser,
  id: string,
  changes: Partial<ShowChanges>,
): supertest.Test {
  return user.api
    .patch(`/shows/${id}`)
    .send({ updatedAt: new Date().toISOString(), ...changes });
}

export function createImage(width = 64, height = 48): ReturnType<typeof sharp> {
  return sharp({
    create: { width, height, channels: 3, background: 'teal' },
  }).jpeg();
}

/** Returns the photoKey. */
export async function uploadPhoto(
  user: TestUser,
  image = createImage(),
): Promise<string> {
  const response = await user.api
    .post('/media')
    .attach('file', await image.toBuffer(), 'photo.jpg')
    .expect(201);
  return response.body.photoKey;
}
