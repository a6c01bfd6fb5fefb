import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { NotFoundError } from '../../http/errors.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { PHOTO_SIZES } from './images.ts';
import { findVisiblePhoto } from './queries.ts';
import { getPhotoPath, MAX_PHOTO_BYTES, storePhoto } from './storage.ts';

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadPhoto',
    summary: 'Upload a JPEG for a show or the avatar',
    tags: ['Media'],
    authorization: 'user',
    rateLimit: { name: 'photo-upload', requestCount: 300, windowSeconds: 3600 },
    isTransactional: false,
    upload: { maxBytes: MAX_PHOTO_BYTES },
    status: 201,
    response: z.object({ photoKey: idSchema }).meta({ id: 'UploadedPhoto' }),
    async handle({ context, db, userId, file }) {
      return { photoKey: await storePhoto(context, db, userId, file.buffer) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/{key}',
    operationId: 'getPhoto',
    summary: 'Read a photo that the caller may see',
    tags: ['Media'],
    authorization: 'user',
    params: z.object({ key: idSchema }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    contentType: 'image/jpeg',
    async handle({ context, db, userId, params, query, response }) {
      const photo = await findVisiblePhoto(db, userId, params.key);
      if (!photo) {
        throw new NotFoundError('Photo');
      }
      const image = await readFile(
        getPhotoPath(context.config, photo, query.size),
      );
      // A key's content never changes, so the phone can keep it for offline use.
      response
        .set('Cache-Control', 'private, max-age=31536000, immutable')
        .vary('Authorization');
      response.type('jpeg').send(image);
    },
  }),
];
