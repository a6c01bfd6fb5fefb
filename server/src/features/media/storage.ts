import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { media } from '../../db/schema/users.ts';
import { encodePhoto, PHOTO_SIZES, type PhotoSize } from './images.ts';
import type { Photo } from './queries.ts';

export const MAX_PHOTO_BYTES = 15 * 2 ** 20;

/** Holds all of one user's files. */
export function getUserMediaDirectory(config: Config, userId: string): string {
  return path.join(config.MEDIA_DIRECTORY, userId);
}

export function getPhotoPath(
  config: Config,
  { userId, key }: Photo,
  size: PhotoSize,
): string {
  return path.join(getUserMediaDirectory(config, userId), `${key}.${size}.jpg`);
}

/**
 * Validates, re-encodes and stores a JPEG, and returns its photoKey. Pass a
 * `db` outside any transaction: the row is how the orphan job finds the files.
 */
export async function storePhoto(
  { config }: AppContext,
  db: Database,
  userId: string,
  upload: Buffer,
): Promise<string> {
  const images = await encodePhoto(upload);
  const photo = { key: randomUUID(), userId };
  await db.insert(media).values(photo);
  await mkdir(getUserMediaDirectory(config, userId), { recursive: true });
  await Promise.all(
    PHOTO_SIZES.map(size =>
      writeFile(getPhotoPath(config, photo, size), images[size], {
        flush: true,
      }),
    ),
  );
  return photo.key;
}

export async function deletePhotoFiles(
  config: Config,
  photo: Photo,
): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map(size =>
      rm(getPhotoPath(config, photo, size), { force: true }),
    ),
  );
}
