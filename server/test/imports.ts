import { ZipArchive } from 'archiver';
import { buffer } from 'node:stream/consumers';
import type supertest from 'supertest';
import type { Import, ImportOptions } from '../src/features/imports/schemas.ts';
import type { Show } from '../src/features/shows/schemas.ts';
import type { TestUser } from './testServer.ts';

export function uploadFile(
  user: TestUser,
  content: string | Buffer,
  fileName = 'shows.csv',
): supertest.Test {
  return user.api
    .post('/imports/preview')
    .attach('file', Buffer.from(content), fileName);
}

export function confirmImport(
  user: TestUser,
  importId: string,
  options: ImportOptions = {},
): supertest.Test {
  return user.api.post(`/imports/${importId}/confirm`).send(options);
}

/** Uploads and confirms. */
export async function importFile(
  user: TestUser,
  content: string | Buffer,
  options?: ImportOptions,
): Promise<Import> {
  const preview = await uploadFile(user, content).expect(200);
  const response = await confirmImport(
    user,
    preview.body.importId,
    options,
  ).expect(200);
  return response.body;
}

/** The first page of the user's shows, oldest first. */
export async function listShows(user: TestUser): Promise<Show[]> {
  const response = await user.api.get('/shows').expect(200);
  const shows: Show[] = response.body.shows;
  return shows.sort(
    (a, b) => a.date.localeCompare(b.date) || a.designSeed - b.designSeed,
  );
}

export async function createZip(
  files: Record<string, string | Buffer>,
): Promise<Buffer> {
  const archive = new ZipArchive();
  for (const [name, content] of Object.entries(files)) {
    archive.append(content, { name });
  }
  const [bytes] = await Promise.all([buffer(archive), archive.finalize()]);
  return bytes;
}
