import uuid from 'react-native-uuid';
import type { Files, RemoteFile } from '../platform/files';

export type PhotoSize = 'thumbnail' | 'full';

/** Copies a temporary JPEG into durable storage and resolves its name there. */
export async function storePhoto(files: Files, uri: string): Promise<string> {
  const name = `${uuid.v4()}.jpg`;
  await files.storeFile(uri, name);
  return name;
}

/** Never rejects: a file that stays behind costs only space. */
export async function deletePhotos(
  files: Files,
  names: string[],
): Promise<void> {
  await Promise.allSettled(names.map(name => files.deleteStoredFile(name)));
}

export function getRemotePhoto(
  apiUrl: string,
  token: string,
  photoKey: string,
  size: PhotoSize,
): RemoteFile {
  const encodedKey = encodeURIComponent(photoKey);
  return {
    url: `${apiUrl}/media/${encodedKey}?size=${size}`,
    headers: { Authorization: `Bearer ${token}` },
    cacheName: `${encodedKey}-${size}.jpg`,
  };
}
