import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  createImage,
  createShow,
  patchShow,
  putShow,
  uploadPhoto,
} from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { media } from '../../db/schema/users.ts';
import { deleteOrphanPhotosJob } from './jobs.ts';
import { getPhotoPath, MAX_PHOTO_BYTES } from './storage.ts';

const server = await startTestServer();
const user = await server.createUser();

async function getMetadata(path: string) {
  return sharp((await user.api.get(path).expect(200)).body).metadata();
}

async function getRefusalCode(file: Buffer): Promise<string> {
  return (await user.api.post('/media').attach('file', file, 'photo.jpg')).body
    .error.code;
}

const isOnDisk = (key: string) =>
  existsSync(
    getPhotoPath(server.context.config, { userId: user.id, key }, 'full'),
  );

it('limits the long edge of the photo and its thumbnail', async () => {
  const key = await uploadPhoto(user, createImage(3000, 1500));

  expect(await getMetadata(`/media/${key}`)).toMatchObject({
    width: 2048,
    height: 1024,
  });
  expect(await getMetadata(`/media/${key}?size=thumbnail`)).toMatchObject({
    width: 480,
    height: 240,
  });
});

it('strips EXIF data', async () => {
  const key = await uploadPhoto(
    user,
    createImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } }),
  );

  expect((await getMetadata(`/media/${key}`)).exif).toBeUndefined();
});

it('turns a rotated photo upright', async () => {
  const key = await uploadPhoto(
    user,
    createImage(64, 48).withMetadata({ orientation: 6 }),
  );

  expect(await getMetadata(`/media/${key}`)).toMatchObject({
    width: 48,
    height: 64,
  });
});

it('refuses an SVG labelled as JPEG', async () => {
  expect(
    await getRefusalCode(
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ),
  ).toBe('invalid_photo');
});

it('refuses a truncated JPEG', async () => {
  const image = await createImage(800, 800).toBuffer();

  expect(await getRefusalCode(image.subarray(0, image.length / 2))).toBe(
    'invalid_photo',
  );
});

it('refuses more than 50 megapixels', async () => {
  expect(await getRefusalCode(await createImage(7100, 7100).toBuffer())).toBe(
    'photo_too_large',
  );
});

it('refuses more than 15 MB', async () => {
  expect(await getRefusalCode(Buffer.alloc(MAX_PHOTO_BYTES + 1))).toBe(
    'file_too_large',
  );
});

it("refuses another user's photoKey on a show or as an avatar", async () => {
  const photoKey = await uploadPhoto(await server.createUser());

  expect((await putShow(user, { photoKey })).body.error.code).toBe(
    'photo_not_found',
  );
  expect(
    (await user.api.patch('/account').send({ avatarKey: photoKey })).body.error
      .code,
  ).toBe('photo_not_found');
});

it('serves an avatar to everyone but a blocked user', async () => {
  const [stranger, blocked] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await user.api.put(`/blocks/${blocked.id}`);

  const { avatarUrl } = (
    await user.api
      .patch('/account')
      .send({ avatarKey: await uploadPhoto(user) })
  ).body;

  await stranger.api.get(avatarUrl).expect(200);
  await blocked.api.get(avatarUrl).expect(404);
});

it('deletes a replaced photo, and keeps the attached one and a new upload', async () => {
  const [replacedKey, attachedKey] = [
    await uploadPhoto(user),
    await uploadPhoto(user),
  ];
  const { id } = await createShow(user, { photoKey: replacedKey });
  await patchShow(user, id, { photoKey: attachedKey });
  await server.context.db.update(media).set({ createdAt: new Date(0) });
  const newKey = await uploadPhoto(user);

  await deleteOrphanPhotosJob.handle(server.context, {});

  expect([replacedKey, attachedKey, newKey].map(isOnDisk)).toEqual([
    false,
    true,
    true,
  ]);
  expect(
    (await patchShow(user, id, { photoKey: replacedKey })).body.error.code,
  ).toBe('photo_not_found');
});
