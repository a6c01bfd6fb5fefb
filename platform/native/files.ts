import { copyFile, downloadFile, exists } from '@dr.pogodin/react-native-fs';
import type { DownloadResultT } from '@dr.pogodin/react-native-fs';
import type { Files, RemoteFile } from '../files';
import {
  CACHE_DIRECTORY,
  STORAGE_DIRECTORY,
  deleteIfExists,
  toFileUri,
  toPath,
  writeAtomically,
} from './fileSystem';

const pendingUrisByCacheName = new Map<string, Promise<string>>();

/** Escapes name, so that a slash in it cannot leave the directory. */
function getFilePath(directory: string, name: string): string {
  return `${directory}/${encodeURIComponent(name)}`;
}

async function downloadToPath(file: RemoteFile, path: string): Promise<void> {
  const { statusCode } = await new Promise<DownloadResultT>(
    (resolve, reject) => {
      downloadFile({
        fromUrl: file.url,
        toFile: path,
        headers: file.headers,
        // The HTTP cache of iOS would keep a second copy after sign-out.
        cacheable: false,
        // On iOS an interrupted download calls this and never settles its promise.
        resumable: () =>
          reject(new Error(`Download of ${file.cacheName} was interrupted`)),
      }).promise.then(resolve, reject);
    },
  );
  if (statusCode !== 200) {
    throw new Error(
      `Download of ${file.cacheName} failed with status ${statusCode}`,
    );
  }
}

async function cacheFile(file: RemoteFile): Promise<string> {
  const path = getFilePath(CACHE_DIRECTORY, file.cacheName);
  if (!(await exists(path))) {
    await writeAtomically(path, temporaryPath =>
      downloadToPath(file, temporaryPath),
    );
  }
  return toFileUri(path);
}

export const files: Files = {
  storeFile(sourceUri, name) {
    return writeAtomically(
      getFilePath(STORAGE_DIRECTORY, name),
      temporaryPath => copyFile(toPath(sourceUri), temporaryPath),
    );
  },

  async getStoredFileUri(name) {
    const path = getFilePath(STORAGE_DIRECTORY, name);
    return (await exists(path)) ? toFileUri(path) : null;
  },

  deleteStoredFile(name) {
    return deleteIfExists(getFilePath(STORAGE_DIRECTORY, name));
  },

  getCachedFileUri(file) {
    const pendingUri =
      pendingUrisByCacheName.get(file.cacheName) ??
      cacheFile(file).finally(() =>
        pendingUrisByCacheName.delete(file.cacheName),
      );
    pendingUrisByCacheName.set(file.cacheName, pendingUri);
    return pendingUri;
  },

  deleteCachedFile(cacheName) {
    return deleteIfExists(getFilePath(CACHE_DIRECTORY, cacheName));
  },

  clearCache() {
    return deleteIfExists(CACHE_DIRECTORY);
  },

  async createUploadBody({ uri, name, mimeType }) {
    // React Native reports an unreadable part as a network error, which callers would retry.
    if (!(await exists(toPath(uri)))) {
      throw new Error(`File ${name} does not exist at ${uri}`);
    }
    const body = new FormData();
    body.append('file', { uri, name, type: mimeType });
    return body;
  },
};
